import { useState } from 'react';
import { useController } from 'react-hook-form';
import { IconButton } from '../../common/IconButton/index.js';
import { Field } from '../Field/index.js';
import { Input } from '../Input/index.js';

const LITERAL = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARDS = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { ...LITERAL, inputMode: 'email', autoComplete: 'email' },
  password: { ...LITERAL, autoComplete: 'current-password' },
  newPassword: { ...LITERAL, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  digits: { inputMode: 'numeric' },
  url: { ...LITERAL, inputMode: 'url' },
};

export function TextField({ name, label, hint, kind, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const [revealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
        secureTextEntry={isSecret && !revealed}
        accessory={
          isSecret && (
            <IconButton
              variant="bare"
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={revealed ? 'Hide password' : 'Show password'}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...KEYBOARDS[kind]}
        {...props}
      />
    </Field>
  );
}
