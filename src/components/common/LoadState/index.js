import { ActivityIndicator } from 'react-native';
import { colors, tones } from '../../../constants/theme.js';
import { Card } from '../Card/index.js';
import { EmptyState } from '../EmptyState/index.js';
import { IconTile } from '../Icon/index.js';

/** Stands in for `what` while it loads, or says why it didn't. */
export function LoadState({ what, error, onRetry }) {
  const { icon, ink, fill } = tones.error;
  return (
    <Card>
      {error ? (
        <EmptyState
          picture={<IconTile name={icon} size={54} color={ink} fill={fill} />}
          title={`Couldn’t load ${what}`}
          caption={error.message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      ) : (
        <EmptyState
          picture={<ActivityIndicator size="large" color={colors.accent} aria-hidden />}
          title={`Loading ${what}`}
        />
      )}
    </Card>
  );
}
