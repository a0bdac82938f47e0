import { describeItem } from '@wendwell/core';
import { useState } from 'react';
import { Banner, Button, Inline, Text, Well } from '../../components/index.js';
import { colors } from '../../constants/theme.js';
import { useProfile } from '../../stores/records.js';
import { formatKcal, inWords } from '../../utils/format.js';
import { styles } from './styles.js';

const SLOTS = { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' };
const FLAGS = { low_salt: 'Low salt.', low_sugar: 'Low sugar.' };

export function Meal({ meal, onSwap }) {
  const profile = useProfile();
  const [unswappableId, setUnswappableId] = useState(null);
  const { id, mealSlot, name, kcal, items, allergens, flags } = meal;
  const notes = [
    allergens.length > 0 ? `Contains ${inWords(allergens)}.` : 'No common allergens.',
    ...flags.map((flag) => FLAGS[flag]),
  ];
  return (
    <Well style={styles.meal}>
      <Inline spread>
        <Text variant="label" color={colors.accent}>{`${SLOTS[mealSlot]} · ${formatKcal(kcal)}`}</Text>
        <Button
          variant="link"
          icon="swap-horizontal"
          label="Swap"
          aria-label={`Swap ${mealSlot}`}
          style={styles.swap}
          onPress={() => onSwap() || setUnswappableId(id)}
        />
      </Inline>
      <Text variant="strong" color={colors.figure} role="heading" aria-level={3}>
        {name}
      </Text>
      <Text>{items.map((item) => describeItem(item, profile)).join('\n')}</Text>
      <Text variant="label">{notes.join(' ')}</Text>
      {unswappableId === id && <Banner message={`No other ${mealSlot} fits your targets on this day.`} />}
    </Well>
  );
}
