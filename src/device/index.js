import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';
import { location } from './location.js';
import { createNetwork } from './network.js';
import { secret, storage } from './storage.js';
import { TileMap } from './TileMap.js';

function onForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

export function createPhone() {
  const { apiUrl, hasGoogleMapsKey } = Constants.expoConfig.extra;
  SplashScreen.preventAutoHideAsync();
  return {
    http: { baseURL: apiUrl },
    clock: { now: () => new Date() },
    country: getLocales()[0].regionCode,
    newId: randomUUID,
    storage,
    secret,
    location,
    network: createNetwork(),
    onForeground,
    isInFront: () => AppState.currentState !== 'background',
    openUrl: openURL,
    hideSplash: SplashScreen.hide,
    // Google's map crashes the app when it has no key. Apple's needs none.
    Map: Platform.OS === 'ios' || hasGoogleMapsKey ? TileMap : null,
  };
}
