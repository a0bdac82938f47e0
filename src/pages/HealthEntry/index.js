import { useState } from 'react';
import { useOpenEntry } from '../../hooks/useOpenEntry.js';
import { EntryForm } from './EntryForm.js';
import { SavedAdvice } from './SavedAdvice.js';

export function HealthEntry({ route }) {
  const id = route.params?.id;
  const entry = useOpenEntry('metrics', id);
  const [savedId, setSavedId] = useState(null);
  if (id && !entry) return null;
  return savedId ? <SavedAdvice id={savedId} /> : <EntryForm entry={entry} onSaved={setSavedId} />;
}
