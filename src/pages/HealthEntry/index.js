import { useState } from 'react';
import { useOpenEntry } from '../../hooks/useOpenEntry.js';
import { EntryForm } from './EntryForm.js';
import { SavedAdvice } from './SavedAdvice.js';

export function HealthEntry({ route }) {
  const id = route.params?.id;
  const entry = useOpenEntry('metrics', id);
  const [saved, setSaved] = useState(null);
  if (id && !entry) return null;
  return saved ? <SavedAdvice reading={saved} /> : <EntryForm entry={entry} onSaved={setSaved} />;
}
