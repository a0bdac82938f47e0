import { useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Card, Dot, Inline, Text } from '../../components/index.js';
import { Scene } from '../../components/pictures/Scene/index.js';
import { colors } from '../../constants/theme.js';
import { useSize } from '../../hooks/useSize.js';
import { styles } from './styles.js';

/** Cards to swipe through. The scroll position is what decides `index`, and `ref.show` moves it. */
export function Cards({ ref, cards, index, onIndex }) {
  const scroller = useRef(null);
  const [{ width }, onLayout] = useSize();
  useImperativeHandle(ref, () => ({
    show: (wanted) => scroller.current.scrollTo({ x: wanted * width, animated: false }),
  }));

  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        style={styles.pager}
        onLayout={onLayout}
        onScroll={({ nativeEvent }) => onIndex(Math.round(nativeEvent.contentOffset.x / width) || 0)}
      >
        {width > 0 &&
          cards.map(({ scene, alt, title, text }, at) => (
            <View key={scene} aria-hidden={at !== index} style={[styles.slide, { width }]}>
              <Card style={styles.card}>
                <Scene name={scene} label={alt} />
                <Text variant="question" role="heading" aria-level={2}>
                  {title}
                </Text>
                <Text variant="reading">{text}</Text>
              </Card>
            </View>
          ))}
      </ScrollView>
      <Inline role="img" accessible aria-label={`Card ${index + 1} of ${cards.length}`} style={styles.dots}>
        {cards.map(({ scene }, at) => (
          <Dot key={scene} size={9} color={at === index ? colors.accent : colors.outline} />
        ))}
      </Inline>
    </>
  );
}
