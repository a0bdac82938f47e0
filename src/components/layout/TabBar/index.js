import { Platform, View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { Icon } from '../../common/Icon/index.js';
import { Tappable } from '../../common/Tappable/index.js';
import { Text } from '../../common/Text/index.js';
import { styles } from './styles.js';

// VoiceOver has no trait for a tab, and would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function Tab({ name, icon, isCentre, active, onPress }) {
  const ink = active ? colors.tabActive : colors.tabIdle;
  return (
    <Tappable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={active}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, isCentre && styles.centreTab, pressed && styles.pressed]}
    >
      {isCentre && (
        <View style={styles.disc}>
          <Icon name={icon} size={36} color={colors.onControl} />
        </View>
      )}
      <View style={[styles.pill, isCentre && styles.centrePill, active && styles.activePill]}>
        {!isCentre && <Icon name={icon} size={26} color={ink} />}
        <Text color={ink} numberOfLines={1} allowFontScaling={false} style={styles.label}>
          {name}
        </Text>
      </View>
    </Tappable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          {...descriptors[key].options.tab}
          active={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}
