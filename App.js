import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TITLE_FONT } from './src/constants/theme.js';
import { Routes } from './src/routes.js';
import { StoreProvider } from './src/stores/provider.js';

/** `device` is everything that touches the phone. src/device/index.js lists its parts. */
export function App({ device }) {
  const [fontsLoaded, fontError] = useFonts({ [TITLE_FONT]: BarlowCondensed_700Bold, ...MaterialCommunityIcons.font });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider device={device}>
          <StatusBar style="dark" />
          {(fontsLoaded || fontError) && <Routes onReady={device.hideSplash} />}
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
