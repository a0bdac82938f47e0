export const LOCATION_DISCLOSURE =
  'Wendwell collects your location to draw your route and measure your distance, from Start until you pause or stop, even when the screen is locked or the app is closed. Routes that you save are stored with your account. Coordinators can’t see them.';

export const LOCATION_PROMPT_HINT =
  'Your phone asks next. Allow precise location, and choose “Always” or “All the time” if it is offered.';

export const FOREGROUND_ONLY =
  'Tracking may pause if you close the app. To keep it going, allow location all the time.';

/** Each state of location access that stops tracking. */
export const LOCATION_BLOCKS = {
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Location permission is off',
    text: 'Wendwell needs your location to draw your route and measure your distance. Allow it in Settings, then come back.',
  },
  approximate: {
    icon: 'map-marker-radius-outline',
    title: 'Precise location is off',
    text: 'An approximate location can be a kilometre or more out, so it can’t measure a route. Turn on precise location for Wendwell in Settings.',
  },
  off: {
    icon: 'crosshairs-off',
    title: 'Location is switched off',
    text: 'Your phone’s location services are off for every app. Turn them on in Settings, then come back.',
  },
};
