import { HIGHEST_SCORE } from '@wendwell/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useMemo } from 'react';
import { Badge, Banner, Button, EmptyState, Row } from '../../components/index.js';
import { MoodPage } from '../../components/mood/MoodPage/index.js';
import { SyncBadge } from '../../components/sync/SyncBadge/index.js';
import { bandBadge } from '../../content/mood.js';
import { useNow } from '../../hooks/useNow.js';
import { useEntries } from '../../stores/records.js';
import { formatDateTime } from '../../utils/format.js';
import { MoodTrend } from './MoodTrend.js';

const DAYS_COVERED = 14;

export function Mood({ navigation }) {
  const moods = useEntries('moods');
  const data = useMemo(() => [...moods].reverse(), [moods]);
  const now = useNow();
  const isDue = moods.length > 0 && differenceInCalendarDays(now, new Date(data[0].takenAt)) >= DAYS_COVERED;

  const renderItem = ({ item }) => (
    <Row
      icon="head-heart-outline"
      title={`Score ${item.score} of ${HIGHEST_SCORE}`}
      caption={formatDateTime(item.takenAt)}
      badge={
        <>
          <Badge {...bandBadge(item)} />
          <SyncBadge row={item} />
        </>
      }
      onPress={() => navigation.navigate('MoodGuide', { check: item })}
    />
  );

  return (
    <MoodPage title="Mood" subtitle="How you have been" list={{ data, renderItem }}>
      <Button icon="clipboard-check-outline" label="Mood check" onPress={() => navigation.navigate('MoodIntro')} />
      {isDue && (
        <Banner
          icon="calendar-heart"
          message="Two weeks have passed since your last check. Take another whenever you feel ready."
        />
      )}
      {moods.length > 0 ? (
        <MoodTrend moods={moods} />
      ) : (
        <EmptyState
          icon="head-heart-outline"
          title="Take your first check."
          caption="Seven short questions. Over time, you will see how your mood changes."
        />
      )}
    </MoodPage>
  );
}
