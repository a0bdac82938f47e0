import { Animated } from 'react-native';
import { OptionList, Text } from '../../components/index.js';
import { ANSWERS, AREAS } from '../../content/mood.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useEntrance } from '../../hooks/useEntrance.js';
import { styles } from './styles.js';

export function Question({ area, answer, onAnswer }) {
  const opacity = useEntrance(140);
  const { question } = AREAS[area];
  // A screen reader's focus stays on Next, so it would not notice the new question.
  useAnnouncement(question);

  return (
    <Animated.View style={[styles.question, { opacity }]}>
      <Text variant="label">Thinking of the last two weeks</Text>
      <Text variant="question" role="heading" aria-level={2}>
        {question}
      </Text>
      <OptionList label={question} choices={ANSWERS} value={answer} onChange={onAnswer} />
    </Animated.View>
  );
}
