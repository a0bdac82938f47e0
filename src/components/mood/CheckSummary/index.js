import { HIGHEST_SCORE } from '@wendwell/core';
import { adviceFor, bandBadge, changeInWords, SCREENING_NOTE } from '../../../content/mood.js';
import { useEntries } from '../../../stores/records.js';
import { formatDate } from '../../../utils/format.js';
import { Badge, Bar, Card, Inline, Text } from '../../index.js';

/** A check's score, band and advice, and the change since the one before it. */
export function CheckSummary({ check }) {
  const previous = useEntries('moods').findLast(({ id, takenAt }) => id !== check.id && takenAt <= check.takenAt);
  return (
    <Card>
      <Inline spread>
        <Text variant="lead">{`${check.score} of ${HIGHEST_SCORE}`}</Text>
        <Badge {...bandBadge(check)} />
      </Inline>
      <Bar share={check.score / HIGHEST_SCORE} />
      {adviceFor(check).map((advice) => (
        <Text key={advice}>{advice}</Text>
      ))}
      {previous && (
        <Text variant="label">{`${changeInWords(check.score, previous.score)} your check on ${formatDate(previous.takenAt)}.`}</Text>
      )}
      <Text variant="caption">{`A higher score means a harder two weeks. ${SCREENING_NOTE}`}</Text>
    </Card>
  );
}
