import { useRef, useState } from 'react';
import { Banner, Button, Columns, Row } from '../../components/index.js';
import { MoodPage } from '../../components/mood/MoodPage/index.js';
import { GUIDES } from '../../content/guides.js';
import { bandBadge, BANDS } from '../../content/mood.js';
import { useOpenEntry } from '../../hooks/useOpenEntry.js';
import { formatDateTime } from '../../utils/format.js';
import { Cards } from './Cards.js';

export function MoodGuide({ navigation, route }) {
  const { check, fromResult } = route.params;
  const cards = GUIDES[check.band];
  const pager = useRef(null);
  const [index, setIndex] = useState(0);
  const saved = useOpenEntry('moods', fromResult ? undefined : check.id);

  const footer = (
    <Columns least={80}>
      <Button
        variant="secondary"
        label="Previous"
        disabled={index === 0}
        onPress={() => pager.current.show(index - 1)}
      />
      {index < cards.length - 1 ? (
        <Button label="Next" onPress={() => pager.current.show(index + 1)} />
      ) : (
        <Button label="Done" onPress={navigation.goBack} />
      )}
    </Columns>
  );

  return (
    <MoodPage
      title={BANDS[check.band].guide}
      subtitle={`Score ${check.score} · ${bandBadge(check).label}`}
      footer={footer}
    >
      {check.selfHarmFlag && (
        <Banner
          tone="accent"
          message="In this check you mentioned thoughts of hurting yourself. Please talk to someone as well as reading these cards."
        />
      )}
      <Cards ref={pager} cards={cards} index={index} onIndex={setIndex} />
      {saved && (
        <Row
          icon="format-list-checks"
          title="Your answers"
          caption={`See or delete the check of ${formatDateTime(check.takenAt)}`}
          onPress={() => navigation.navigate('MoodAnswers', { id: check.id })}
        />
      )}
    </MoodPage>
  );
}
