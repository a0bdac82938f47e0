import { useDeferredValue, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Scene } from '../../pictures/Scene/index.js';
import { styles } from './styles.js';

/** An article's cover. Our picture for its category shows until, and unless, its own has loaded. */
export function Cover({ article: { category, coverUrl }, small }) {
  const [loadedUrl, setLoadedUrl] = useState();
  // A list of drawn pictures takes several times as long as its text, so they follow it.
  const isTextShown = useDeferredValue(true, false);
  return (
    <View aria-hidden style={[styles.cover, small && styles.small]}>
      {isTextShown && loadedUrl !== coverUrl && <Scene name={category} style={small && styles.small} />}
      {coverUrl && (
        <Image source={{ uri: coverUrl }} onLoad={() => setLoadedUrl(coverUrl)} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
