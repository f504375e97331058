import type { Provider, User } from '@degul/api-client';
import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSignInMutation } from '../../api/account';
import { getErrorMessage, getProblem } from '../../api/errors';
import { ErrorText } from '../../components/ErrorText';
import { OfflineText } from '../../components/OfflineText';
import { useIsOnline } from '../../lib/useIsOnline';
import { useProviderBrands } from './brands';
import { ProviderButton } from './ProviderButton';

const providers: Provider[] = ['platform', 'regionalA', 'regionalB'];

export function ProviderButtons({ onSignedIn }: { onSignedIn: (user: User) => void }): ReactNode {
  const { t } = useTranslation();
  const brands = useProviderBrands();
  const isOnline = useIsOnline();
  const signIn = useSignInMutation();

  return (
    <View style={styles.buttons}>
      <OfflineText />
      {signIn.isError && (
        <ErrorText
          message={
            getProblem(signIn.error) ? getErrorMessage(signIn.error) : t('problems.sign_in_refused')
          }
        />
      )}
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          brand={brands[provider]}
          isLoading={signIn.isPending && signIn.variables === provider}
          disabled={signIn.isPending || !isOnline}
          onPress={() =>
            signIn.mutate(provider, { onSuccess: (session) => session && onSignedIn(session.user) })
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
});
