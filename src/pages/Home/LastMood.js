import { useNavigation } from '@react-navigation/native';
import { HIGHEST_SCORE } from '@wendwell/core';
import { FigureCard } from '../../components/index.js';
import { colors } from '../../constants/theme.js';
import { useEntries } from '../../stores/records.js';
import { formatDate } from '../../utils/format.js';

/** The score alone: Home is the page most often seen over a shoulder, and a band could read as "all is well". */
export function LastMood() {
  const navigation = useNavigation();
  const last = useEntries('moods').at(-1);
  return (
    <FigureCard
      icon="head-heart-outline"
      color={colors.cool}
      label="Last mood score"
      value={last ? `${last.score} of ${HIGHEST_SCORE}` : 'Take your first check.'}
      caption={last && `${formatDate(last.takenAt)}${last.selfHarmFlag ? ' · Support is here if you want it' : ''}`}
      onPress={() => navigation.navigate('Mood')}
    />
  );
}
