import { ZoneLine } from '../../components/exercise/ZoneLine/index.js';
import { Card, Divided, Text } from '../../components/index.js';

export const ZonesCard = ({ zones }) => (
  <Card icon="heart-outline" title="Heart-rate zones">
    <Divided>
      {zones.map((zone) => (
        <ZoneLine key={zone.zone} zone={zone} />
      ))}
      <Text variant="caption">No monitor, or on a beta-blocker? Go by how easily you can talk.</Text>
    </Divided>
  </Card>
);
