import type { User } from '@degul/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveProfile } from '../../api/account';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { OfflineText } from '../../components/OfflineText';
import { useIsOnline } from '../../lib/useIsOnline';
import { maxNicknameLength, nicknameSchema } from './nicknameSchema';

export function NicknameForm({ onSaved }: { onSaved: (user: User) => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateProfile = useMutation({ mutationFn: saveProfile });
  const form = useForm({ resolver: zodResolver(nicknameSchema), defaultValues: { nickname: '' } });

  const handleSubmit = form.handleSubmit((values) =>
    updateProfile.mutate(values, {
      onSuccess: onSaved,
      onError: (error) => form.setError('nickname', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('nickname.label')}
        characterLimit={maxNicknameLength}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => isOnline && !updateProfile.isPending && void handleSubmit()}
      />
      <OfflineText />
      <Button
        label={t('nickname.submit')}
        disabled={!isOnline}
        isLoading={updateProfile.isPending}
        onPress={() => void handleSubmit()}
      />
    </>
  );
}
