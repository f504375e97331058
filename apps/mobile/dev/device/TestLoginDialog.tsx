import { lightTheme, radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { Button, Modal, StyleSheet, Text, View } from 'react-native';

import { listTestLogins } from '../testLogins';
import { useCredentialRequest } from './credentialRequest';

/** Stands in for a provider's account chooser. An Android alert has too few buttons for the logins. */
export function TestLoginDialog(): ReactNode {
  const { respond } = useCredentialRequest();
  if (!respond) {
    return null;
  }

  return (
    <Modal transparent onRequestClose={() => respond(null)}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>Choose a test login</Text>
          {listTestLogins().map(({ name, token }) => (
            <Button key={name} title={name} onPress={() => respond({ token })} />
          ))}
          <Button title="Cancel" onPress={() => respond(null)} />
        </View>
      </View>
    </Modal>
  );
}

const { colors } = lightTheme;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  title: { textAlign: 'center', color: colors.text },
});
