import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useLocationAccess, useRecording } from '../../stores/recording.js';
import { Live } from './Live.js';
import { Ready } from './Ready.js';
import { Summary } from './Summary.js';

/** The stored session decides what shows, so a restart lands where the user was. */
export function Track({ navigation, route }) {
  const session = useRecording((state) => state.session);
  const { check } = useLocationAccess();
  useFocusEffect(
    useCallback(() => {
      check();
    }, [check]),
  );

  if (!session)
    return <Ready type={route.params?.type ?? 'walk'} onChoose={(type) => navigation.setParams({ type })} />;
  return session.status === 'stopped' ? <Summary session={session} /> : <Live session={session} />;
}
