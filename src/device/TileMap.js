import { stretchesOf } from '@wendwell/core';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { colors } from '../constants/theme.js';

const FIT = { edgePadding: { top: 48, right: 32, bottom: 24, left: 32 }, animated: false };
const STREET_SCALE = { latitudeDelta: 0.003, longitudeDelta: 0.003 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** An outline of at least one point on the system's map. A finished route can be zoomed. */
export function TileMap({ outline, live }) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready && outline.length > 1) map.current.fitToCoordinates(outline.map(toCoordinate), FIT);
  }, [ready, outline]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...toCoordinate(outline[0]), ...STREET_SCALE }}
      onMapReady={() => setReady(true)}
      userInterfaceStyle="light"
      scrollEnabled={false}
      zoomEnabled={!live}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {stretchesOf(outline).map((stretch, index) => (
        <Polyline key={index} coordinates={stretch.map(toCoordinate)} strokeColor={colors.accent} strokeWidth={4} />
      ))}
      <Marker title="Start" coordinate={toCoordinate(outline[0])} pinColor={colors.success} />
      <Marker title={live ? 'You' : 'End'} coordinate={toCoordinate(outline.at(-1))} pinColor={colors.figure} />
    </MapView>
  );
}
