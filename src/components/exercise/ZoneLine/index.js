import { colors, tones } from '../../../constants/theme.js';
import { bpmRange, zoneName, ZONES } from '../../../content/exercise.js';
import { Dot, Inline, Stack, Text } from '../../index.js';

/** A zone with its bpm and its talk test. */
export function ZoneLine({ zone }) {
  const { tone, talkTest } = ZONES[zone.zone];
  return (
    <Stack gap="xs">
      <Inline spread>
        <Inline>
          <Dot color={tones[tone].ink} size={10} />
          <Text variant="strong">{zoneName(zone.zone)}</Text>
        </Inline>
        <Text variant="strong" color={colors.figure}>
          {bpmRange(zone)}
        </Text>
      </Inline>
      <Text variant="subtitle">{talkTest}</Text>
    </Stack>
  );
}
