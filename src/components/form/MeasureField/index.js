import { MEASURES, rangeMessage } from '@wendwell/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { boxesFor, readBoxes, toBoxes } from '../../../utils/measureText.js';
import { Inline } from '../../layout/Flow/index.js';
import { Field } from '../Field/index.js';
import { Input } from '../Input/index.js';
import { styles } from './styles.js';

/**
 * A number typed in the user's unit. The form holds the metric value and it changes only on typing,
 * so a field left alone never drifts.
 */
export function MeasureField({ name, label, hint, measure, prefs, style }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  const units = boxesFor(measure, prefs);
  const [typed, setTyped] = useState(null);
  const texts = typed?.unit === units[0] ? typed.texts : toBoxes(measure, value, prefs);

  function type(index, text) {
    const next = texts.map((other, at) => (at === index ? text : other));
    setTyped({ unit: units[0], texts: next });
    onChange(readBoxes(measure, next, prefs));
  }

  function explain({ type: kind, message }) {
    if (kind === 'too_small' || kind === 'too_big') return rangeMessage(measure, prefs);
    return units.length === 2 && typeof value === 'string' ? 'Enter whole feet, and inches under 12.' : message;
  }

  return (
    <Field label={label} hint={hint} error={error && explain(error)} style={style}>
      <Inline>
        {units.map((unit, index) => (
          <Input
            key={unit}
            ref={index === 0 ? ref : null}
            aria-label={`${label} (${unit})`}
            unit={unit}
            inputMode={MEASURES[measure].whole ? 'numeric' : 'decimal'}
            value={texts[index]}
            onChangeText={(text) => type(index, text)}
            invalid={Boolean(error)}
            style={styles.box}
          />
        ))}
      </Inline>
    </Field>
  );
}
