import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageGuard } from '../PageGuard/index.js';
import { styles } from './styles.js';

/** Keeps every page clear of the status bar and the keyboard. */
export function PageFrame({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <PageGuard>{children}</PageGuard>
    </KeyboardAvoidingView>
  );
}
