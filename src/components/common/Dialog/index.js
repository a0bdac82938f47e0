import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Button } from '../Button/index.js';
import { Text } from '../Text/index.js';
import { styles } from './styles.js';

/** A question, shown while it is mounted. `confirm` and `cancel` are buttons' props. */
export function Dialog({ title, message, confirm, cancel, children }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={cancel.onPress}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.card}>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text variant="header" role="heading" aria-level={2}>
              {title}
            </Text>
            {message && <Text>{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.answers}>
            <Button {...confirm} />
            <Button variant="ghost" label="Cancel" {...cancel} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
