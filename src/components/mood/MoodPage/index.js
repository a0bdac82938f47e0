import { useNavigation } from '@react-navigation/native';
import { Button, Page } from '../../index.js';
import { styles } from './styles.js';

/** A page with help one tap away. */
export function MoodPage(props) {
  const navigation = useNavigation();
  const help = (
    <Button variant="outline" label="Get help" style={styles.help} onPress={() => navigation.navigate('MoodSupport')} />
  );
  return <Page icon="head-heart-outline" action={help} {...props} />;
}
