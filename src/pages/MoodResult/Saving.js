import { useCallback } from 'react';
import { Banner } from '../../components/index.js';
import { useLoad } from '../../hooks/useLoad.js';
import { useRecordActions } from '../../stores/records.js';

/** Saves the check on mounting, and shows only if that fails. */
export function Saving({ check }) {
  const { create } = useRecordActions();
  const save = useCallback((row) => create('moods', row), [create]);
  const { error, reload } = useLoad(save, check);
  return (
    <Banner
      tone="error"
      title="This check is not saved yet"
      message={error?.message}
      action={{ label: 'Try again', onPress: reload }}
    />
  );
}
