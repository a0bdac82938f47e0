import { Button, TopicCards } from '../../components/index.js';
import { MoodPage } from '../../components/mood/MoodPage/index.js';
import { SCREENING_NOTE } from '../../content/mood.js';
import { WHO_CAN_SEE } from '../../content/privacy.js';

const TOPICS = [
  {
    title: 'What it is',
    icon: 'clipboard-check-outline',
    points: [
      'Seven questions about the last two weeks. There are no right answers, and you can stop at any time.',
      `${SCREENING_NOTE} It is not a validated instrument: its questions have not been clinically tested.`,
    ],
  },
  {
    title: 'Who can see it',
    icon: 'shield-lock-outline',
    points: [...WHO_CAN_SEE, 'If you take it without saving, your answers are never stored or sent.'],
  },
];

export function MoodIntro({ navigation }) {
  const footer = (
    <>
      <Button label="Start the check" onPress={() => navigation.replace('MoodCheck', { keep: true })} />
      <Button
        variant="outline"
        label="Take it without saving"
        onPress={() => navigation.replace('MoodCheck', { keep: false })}
      />
    </>
  );
  return (
    <MoodPage title="Mood check" subtitle="About two minutes" footer={footer}>
      <TopicCards topics={TOPICS} />
    </MoodPage>
  );
}
