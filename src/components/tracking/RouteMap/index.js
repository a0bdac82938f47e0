import { memo } from 'react';
import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { useConnected } from '../../../hooks/useConnected.js';
import { useDevice } from '../../../stores/provider.js';
import { Dot, Icon, Inline, Text } from '../../index.js';
import { RouteSketch } from '../RouteSketch/index.js';
import { styles } from './styles.js';

/** An outline on the phone's map, or on a blank ground where there are no tiles. */
export const RouteMap = memo(function RouteMap({ outline, live = false }) {
  const { Map: TileMap } = useDevice();
  const Picture = (useConnected() && TileMap) || RouteSketch;
  const frame = [styles.frame, live && styles.live];

  if (outline.length === 0) {
    return (
      <View style={[frame, styles.empty]}>
        <Icon name="map-marker-path" size={32} />
        <Text centred>{live ? 'Your route appears here as you move.' : 'No route was recorded.'}</Text>
      </View>
    );
  }

  return (
    <View role="img" accessible aria-label="Map of the route" style={frame}>
      <View style={styles.picture}>
        <Picture outline={outline} live={live} />
      </View>
      <Inline gap="xs" style={styles.legend}>
        <Dot color={colors.success} size={9} />
        <Text variant="caption" style={styles.key}>
          Start
        </Text>
        <Dot color={colors.figure} size={9} />
        <Text variant="caption">{live ? 'You' : 'End'}</Text>
      </Inline>
    </View>
  );
});
