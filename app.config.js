import configPlugins from 'expo/config-plugins.js';

const { API_URL, GOOGLE_MAPS_KEY, APP_ID = 'app.wendwell' } = process.env;
if (!API_URL)
  throw new Error('API_URL is not set. It is the address of the Wendwell server, such as https://api.example.com.');

const PAGE_COLOR = '#F7F7FB';
const LOCATION_IN_USE =
  'Wendwell uses your location to draw your route and measure your distance while you record a walk, run or ride.';
const LOCATION_ALWAYS =
  'Wendwell keeps recording a walk, run or ride that you started when the screen is locked or the app is closed.';

/** Android's default of 6 MB would be full after a few long rides offline. */
const withRoomyStorage = (config) =>
  configPlugins.withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    mod.modResults = [...mod.modResults.filter((line) => line.key !== key), { type: 'property', key, value: '200' }];
    return mod;
  });

export default {
  name: 'Wendwell',
  slug: 'wendwell',
  scheme: 'wendwell',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, userInterfaceStyle: 'light', config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PAGE_COLOR },
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_IN_USE,
        locationAlwaysAndWhenInUsePermission: LOCATION_ALWAYS,
        locationAlwaysPermission: LOCATION_ALWAYS,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/emblem.png', imageWidth: 150, backgroundColor: PAGE_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    'expo-font',
    'expo-localization',
    withRoomyStorage,
  ],
  extra: { apiUrl: API_URL, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY) },
};
