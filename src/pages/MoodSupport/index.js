import { Bullets, Button, Card, Page, Text } from '../../components/index.js';
import { Scene } from '../../components/pictures/Scene/index.js';
import { CRISIS_HELP } from '../../content/crisisLines.js';
import { RIGHT_NOW } from '../../content/mood.js';
import { useHelpCountry } from '../../stores/preferences.js';
import { CrisisContacts } from './CrisisContacts.js';
import { styles } from './styles.js';

export function MoodSupport({ navigation, route }) {
  const [country] = useHelpCountry();
  const help = CRISIS_HELP[country];
  const footer = route.params?.beforeResult && (
    <Button variant="outline" label="Continue to your result" onPress={navigation.goBack} />
  );
  return (
    <Page icon="hand-heart-outline" title="Support is here" subtitle={help?.country} footer={footer}>
      <Scene name="support" style={styles.scene} />
      <Text>
        If you are struggling, or thinking about hurting yourself, you don’t have to face it alone. Wendwell tells
        nobody that you opened this page, so please reach out yourself.
      </Text>
      <CrisisContacts help={help} />
      <Button variant="link" icon="earth" label="Change country" onPress={() => navigation.navigate('HelpCountry')} />
      <Card icon="weather-sunset" title="Right now">
        <Bullets items={RIGHT_NOW} />
      </Card>
    </Page>
  );
}
