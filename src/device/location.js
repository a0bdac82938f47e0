import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { colors } from '../constants/theme.js';

const TASK = 'wendwell-recording';
const isAndroid = Platform.OS === 'android';

// Every fix is asked for, and core does the sampling: iOS ignores the interval anyway.
const UPDATES = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Wendwell is recording',
    notificationBody: 'Open the app to pause or stop.',
    notificationColor: colors.accent,
    killServiceOnDestroy: false,
  },
};

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  t: Math.round(timestamp),
  acc: coords.accuracy,
  speed: coords.speed,
});

/** The task lives as long as the promise that it returns, so `takeFixes` must cover its writes. */
export const defineLocationTask = (takeFixes) =>
  TaskManager.defineTask(TASK, ({ data }) => takeFixes((data?.locations ?? []).map(toFix)));

export const location = {
  async permissions() {
    const [foreground, background, servicesOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: foreground.status,
      canAskAgain: foreground.canAskAgain,
      background: background.status,
      precise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
      servicesOn,
    };
  },

  async request() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return;
    // A refusal only hides the "recording" notice.
    if (isAndroid) await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    await Location.requestBackgroundPermissionsAsync();
  },

  /** On Android, location services are not on the app's own settings page. */
  async openSettings() {
    if (isAndroid && !(await Location.hasServicesEnabledAsync()))
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    else await Linking.openSettings();
  },

  start: () => Location.startLocationUpdatesAsync(TASK, UPDATES),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
};
