import { extendOutline } from '@wendwell/core';
import { useMemo } from 'react';
import { RouteMap } from '../RouteMap/index.js';

// A finished route is drawn once, so it can keep more detail than a live one.
const MOST_POINTS = 2000;

export function SavedRoute({ route }) {
  const outline = useMemo(() => extendOutline([], route, MOST_POINTS), [route]);
  return <RouteMap outline={outline} />;
}
