import { MOOD_AREAS } from '@wendwell/core';
import { Card, Divided, Stack, Text } from '../../components/index.js';
import { CheckSummary } from '../../components/mood/CheckSummary/index.js';
import { MoodPage } from '../../components/mood/MoodPage/index.js';
import { DeleteEntryButton } from '../../components/sync/DeleteEntryButton/index.js';
import { SyncNotice } from '../../components/sync/SyncNotice/index.js';
import { ANSWERS, AREAS } from '../../content/mood.js';
import { useOpenEntry } from '../../hooks/useOpenEntry.js';
import { formatDateTime } from '../../utils/format.js';

export function MoodAnswers({ route }) {
  const check = useOpenEntry('moods', route.params.id);
  if (!check) return null;
  return (
    <MoodPage title="Your answers" subtitle={formatDateTime(check.takenAt)}>
      <SyncNotice collection="moods" row={check} />
      <CheckSummary check={check} />
      <Card icon="format-list-checks" title="What you said">
        <Divided>
          {MOOD_AREAS.map((area, index) => (
            <Stack key={area} gap="xs">
              <Text variant="subtitle">{AREAS[area].question}</Text>
              <Text variant="strong">{ANSWERS[check.answers[index]].label}</Text>
            </Stack>
          ))}
        </Divided>
      </Card>
      <DeleteEntryButton collection="moods" id={check.id} noun="check" />
    </MoodPage>
  );
}
