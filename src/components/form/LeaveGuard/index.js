import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../../common/Dialog/index.js';

/** While `active`, asks before the page is left by any way: button, gesture or the phone's Back. */
export function LeaveGuard({
  active,
  title = 'Leave without saving?',
  message = 'What you entered will be lost.',
  onLeave,
}) {
  const navigation = useNavigation();
  const [action, setAction] = useState(null);
  usePreventRemove(active, ({ data }) => setAction(data.action));
  if (!action) return null;

  function leave() {
    setAction(null);
    navigation.dispatch(action);
    onLeave?.();
  }

  return (
    <Dialog
      title={title}
      message={message}
      confirm={{ label: 'Leave', variant: 'outline', onPress: leave }}
      cancel={{ label: 'Stay', variant: 'primary', onPress: () => setAction(null) }}
    />
  );
}
