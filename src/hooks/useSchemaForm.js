import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTask } from './useTask.js';

/**
 * A form checked by one of core's schemas. The server's field errors land at their fields too.
 * `onDone` runs after the render that marks the form as saved, so that leaving then asks nothing.
 */
export function useSchemaForm({ schema, defaultValues, save, onDone }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [saved, setSaved] = useState(null);
  // The values of the last try that the schema refused.
  const [refused, setRefused] = useState(null);

  const task = useTask(
    form.handleSubmit(
      async (values) => {
        try {
          setSaved({ result: await save(values), values });
        } catch (error) {
          const atFields = Object.entries(error.fields ?? {}).filter(([field]) => field in defaultValues);
          if (atFields.length === 0) throw error;
          for (const [field, message] of atFields) form.setError(field, { message }, { shouldFocus: true });
        }
      },
      () => setRefused(form.getValues()),
    ),
  );

  const finish = useEffectEvent(() => onDone?.(saved.result, saved.values));
  useEffect(() => {
    if (saved) finish();
  }, [saved]);

  return { ...form, submit: () => task.run(), busy: task.busy, problem: task.error, isSaved: saved !== null, refused };
}
