import type { User } from '@degul/api-client';
import { sizes, spacing } from '@degul/theme';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { discardIncompleteSession, isMember } from '../../auth/session';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { Sheet } from '../../components/overlays/Sheet';
import { closeSheet } from '../../components/overlays/sheetState';
import { LegalLinks } from '../links/LegalLinks';
import { NicknameForm } from './NicknameForm';
import { ProviderButtons } from './ProviderButtons';

export function SignInSheet({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'signIn' | 'nickname'>('signIn');
  useEffect(() => discardIncompleteSession, []);

  function handleUser(user: User): void {
    if (!isMember(user)) {
      setStep('nickname');
      return;
    }
    closeSheet();
    onSignedIn?.();
  }

  const heading = (
    <View style={styles.logo}>
      <Logo size={72} />
    </View>
  );

  return (
    <Sheet title={t(`${step}.title`)} heading={heading}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {t(`${step}.title`)}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {t(`${step}.message`)}
        </AppText>
      </View>
      {step === 'signIn' ? (
        <ProviderButtons onSignedIn={handleUser} />
      ) : (
        <NicknameForm onSaved={handleUser} />
      )}
      <LegalLinks />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The padding balances the close button, which centres the logo.
  logo: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: sizes.touchTarget + spacing.sm,
  },
  texts: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  message: { maxWidth: 260 },
});
