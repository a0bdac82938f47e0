import { memo } from 'react';
import { ZoneLine } from '../../components/exercise/ZoneLine/index.js';
import { Card, Text, Well } from '../../components/index.js';
import { STOP_SIGNS } from '../../content/cautions.js';

export const SafeZoneCard = memo(function SafeZoneCard({ type, advice, children }) {
  const { readiness, sessions, zones } = advice;
  // A reading that asks for care, or a type outside the plan, leaves only the gentlest zone.
  const zone = (readiness === 'go' && sessions.find((session) => session.type === type)?.zone) || 1;
  return (
    <Card icon="heart-outline" title={readiness === 'wait' ? 'If you still go, keep it easy' : 'Your safe zone'}>
      <Well>
        <ZoneLine zone={zones[zone - 1]} />
      </Well>
      {children}
      <Text variant="subtitle">{STOP_SIGNS}</Text>
    </Card>
  );
});
