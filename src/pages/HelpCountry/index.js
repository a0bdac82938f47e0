import { OptionList, Page } from '../../components/index.js';
import { CRISIS_HELP } from '../../content/crisisLines.js';
import { useHelpCountry } from '../../stores/preferences.js';

const CHOICES = {
  ...Object.fromEntries(Object.entries(CRISIS_HELP).map(([code, { country }]) => [code, { label: country }])),
  other: { label: 'Somewhere else' },
};

export function HelpCountry({ navigation }) {
  const [country, setCountry] = useHelpCountry();
  function choose(code) {
    setCountry(code);
    navigation.goBack();
  }
  return (
    <Page icon="earth" title="Where are you?" subtitle="To show the right crisis line">
      <OptionList label="Country" choices={CHOICES} value={country in CHOICES ? country : 'other'} onChange={choose} />
    </Page>
  );
}
