import { hardestAreas } from '@wendwell/core';
import { Banner, Button, Card, Text, Well } from '../../components/index.js';
import { CheckSummary } from '../../components/mood/CheckSummary/index.js';
import { MoodPage } from '../../components/mood/MoodPage/index.js';
import { AREAS } from '../../content/mood.js';
import { formatDate } from '../../utils/format.js';
import { Saving } from './Saving.js';

export function MoodResult({ navigation, route }) {
  const { check, keep } = route.params;
  const areas = hardestAreas(check.answers).map((area) => AREAS[area]);
  const footer = (
    <Button
      icon="image-multiple-outline"
      label="Open the guide"
      onPress={() => navigation.navigate('MoodGuide', { check, fromResult: true })}
    />
  );

  return (
    <MoodPage title="Your result" subtitle={formatDate(check.takenAt)} footer={footer}>
      {keep ? (
        <Saving check={check} />
      ) : (
        <Banner icon="eye-off-outline" message="Not saved, as you chose. It is gone once you leave this page." />
      )}
      <CheckSummary check={check} />
      {areas.length > 0 && (
        <Card icon="sprout-outline" title="Where to start">
          {areas.map(({ name, step }) => (
            <Well key={name}>
              <Text variant="strong">{name}</Text>
              <Text>{step}</Text>
            </Well>
          ))}
        </Card>
      )}
      <Button variant="outline" label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Mood' })} />
    </MoodPage>
  );
}
