import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../../constants/theme.js';
import { PageHeader } from '../PageHeader/index.js';
import { styles } from './styles.js';

/**
 * A header, content that scrolls, and a `footer` that stays in view. With `list`, a FlatList's
 * props, the children head that list. Outside the tabs, the header leads back if it can.
 */
export function Page({ footer, list, contentStyle, children, ...header }) {
  const navigation = use(NavigationContext);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();

  const clearOfEdge = { paddingBottom: space.md + (isTab ? sizes.centreTabRise : insets.bottom) };
  const scrolling = {
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    contentContainerStyle: [styles.content, !footer && clearOfEdge, contentStyle],
  };

  return (
    <View style={styles.page}>
      {header.title && <PageHeader onBack={!isTab && navigation.canGoBack() ? navigation.goBack : null} {...header} />}
      {list ? (
        <FlatList
          {...scrolling}
          ListHeaderComponent={<View style={styles.listHead}>{children}</View>}
          windowSize={5}
          {...list}
        />
      ) : (
        <ScrollView {...scrolling}>{children}</ScrollView>
      )}
      {footer && <View style={[styles.footer, clearOfEdge]}>{footer}</View>}
    </View>
  );
}
