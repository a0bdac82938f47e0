import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Text } from '../../common/Text/index.js';
import { Inline, Stack } from '../../layout/Flow/index.js';
import { Field } from '../Field/index.js';
import { Input } from '../Input/index.js';

const PARTS = ['Day', 'Month', 'Year'];

/** A calendar date, held as `YYYY-MM-DD`. Three labelled boxes leave no doubt about which is the month. */
export function DateField({ name, label, hint }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  const [typed, setTyped] = useState(() => (value ? value.split('-').reverse() : ['', '', '']));

  function type(index, text) {
    const next = typed.map((part, at) => (at === index ? text : part));
    setTyped(next);
    onChange(
      next
        .map((part) => part.normalize('NFKC').trim().padStart(2, '0'))
        .reverse()
        .join('-'),
    );
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Inline>
        {PARTS.map((part, index) => (
          <Stack key={part} gap="xs" fill>
            <Text variant="caption" aria-hidden>
              {part}
            </Text>
            <Input
              ref={index === 0 ? ref : null}
              aria-label={part}
              inputMode="numeric"
              value={typed[index]}
              onChangeText={(text) => type(index, text)}
              invalid={Boolean(error)}
            />
          </Stack>
        ))}
      </Inline>
    </Field>
  );
}
