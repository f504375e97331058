import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveProfile } from '../api/account';
import { getErrorMessage, getProblem } from '../api/errors';
import type { Member } from '../auth/session';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { FormTextField } from '../components/FormTextField';
import { showToast } from '../components/overlays/toast';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { StackHeader } from '../components/StackHeader';
import { useDiscardPrompt } from '../components/useDiscardPrompt';
import { type DraftImage, getDraftImageUri } from '../features/photos/draftImage';
import { useImageUploads } from '../features/photos/useImageUploads';
import { maxNicknameLength, nicknameSchema } from '../features/signIn/nicknameSchema';
import { useIsOnline } from '../lib/useIsOnline';
import { useServices } from '../services/context';

export function EditProfileScreen({ route }: StaticScreenProps<{ member: Member }>): ReactNode {
  const { member } = route.params;
  const { t } = useTranslation();
  const { imageFiles } = useServices();
  const isOnline = useIsOnline();
  const uploads = useImageUploads();
  const form = useForm({
    resolver: zodResolver(nicknameSchema),
    defaultValues: { nickname: member.nickname },
  });
  // Undefined keeps the current avatar, and null removes it.
  const [newAvatar, setNewAvatar] = useState<DraftImage | null>();
  const leaveAfterSave = useDiscardPrompt(form.formState.isDirty || newAvatar !== undefined);
  const avatarUri =
    newAvatar === undefined
      ? member.avatarUrl
      : newAvatar && getDraftImageUri(newAvatar, imageFiles);

  const submission = useMutation({
    mutationFn: (nickname: string) =>
      uploads.submitWithUrls(newAvatar ? [newAvatar] : [], ([url]) =>
        saveProfile({ nickname, avatarUrl: newAvatar === null ? '' : url }),
      ),
    onSuccess: () => {
      showToast(t('common.changesSaved'));
      leaveAfterSave();
    },
    onError: (error) => {
      const problem = getProblem(error);
      if (problem?.code === 'nickname_taken' || problem?.errors?.[0]?.field === 'nickname') {
        form.setError('nickname', { message: getErrorMessage(error) });
      } else {
        showToast(getErrorMessage(error));
      }
    },
  });
  const isBusy = uploads.isPicking || submission.isPending;
  const canSubmit = isOnline && !isBusy;
  const handleSubmit = form.handleSubmit(({ nickname }) => submission.mutate(nickname));

  async function handlePickAvatar(): Promise<void> {
    const [image] = await uploads.pickImages(1);
    setNewAvatar((current) => image ?? current);
  }

  return (
    <Screen>
      <StackHeader
        isForm
        title={t('profile.edit')}
        action={
          <Button
            isCompact
            label={t('common.save')}
            disabled={!canSubmit}
            isLoading={submission.isPending}
            onPress={() => void handleSubmit()}
          />
        }
      />
      <ScrollContent>
        <Row justify="center">
          <Avatar uri={avatarUri ?? undefined} size={112} />
        </Row>
        <Row wrap justify="center">
          <Button
            isCompact
            variant="tinted"
            icon="camera-outline"
            label={t('profile.changePhoto')}
            disabled={isBusy}
            onPress={() => void handlePickAvatar()}
          />
          {avatarUri ? (
            <Button
              isCompact
              variant="outline"
              label={t('profile.removePhoto')}
              disabled={isBusy}
              onPress={() => setNewAvatar(null)}
            />
          ) : null}
        </Row>
        <FormTextField
          control={form.control}
          name="nickname"
          label={t('nickname.label')}
          characterLimit={maxNicknameLength}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => canSubmit && void handleSubmit()}
        />
      </ScrollContent>
    </Screen>
  );
}
