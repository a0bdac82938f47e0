import { zoneToday } from '@wendwell/core';
import { memo } from 'react';
import { ZoneLine } from '../../components/exercise/ZoneLine/index.js';
import { Card, Text } from '../../components/index.js';
import { STOP_SIGNS } from '../../content/cautions.js';
import { ASK_YOUR_DOCTOR } from '../../content/exercise.js';

export const SafeZoneCard = memo(function SafeZoneCard({ title, type, advice }) {
  return (
    <Card icon="heart-outline" title={title}>
      <ZoneLine zone={advice.zones[zoneToday(advice, type) - 1]} />
      {advice.needsClearance && <Text variant="label">{ASK_YOUR_DOCTOR}</Text>}
      <Text variant="subtitle">{STOP_SIGNS}</Text>
    </Card>
  );
});
