import { useController } from 'react-hook-form';
import { Segments } from '../../common/Segments/index.js';
import { Field } from '../Field/index.js';
import { OptionList } from '../OptionList/index.js';

/** A choice in a form. `look` is `segments`, `chips` or `rows`. */
export function ChoiceField({ name, label, hint, choices, look = 'segments' }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name });
  const control = { label, choices, value, onChange };
  return (
    <Field label={label} hint={hint} error={error?.message}>
      {look === 'rows' ? <OptionList {...control} /> : <Segments {...control} chips={look === 'chips'} />}
    </Field>
  );
}
