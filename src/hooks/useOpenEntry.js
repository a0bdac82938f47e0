import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecords } from '../stores/records.js';

/** The entry that a page shows. Once it is deleted, here or on another phone, the page closes. */
export function useOpenEntry(collection, id) {
  const navigation = useNavigation();
  const entry = useRecords((state) => state[collection].findLast((row) => row.id === id));
  const mustClose = useIsFocused() && id !== undefined && !entry;
  useEffect(() => {
    if (mustClose) navigation.goBack();
  }, [mustClose, navigation]);
  return entry;
}
