import type { Store, StoreInput } from '@degul/api-client';
import { spacing } from '@degul/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { getErrorMessage, getFieldErrorMessage, getProblem, isTransientError } from '../api/errors';
import { editStore, registerStore } from '../api/stores';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { showToast } from '../components/overlays/toast';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useDiscardPrompt } from '../components/useDiscardPrompt';
import { useImageUploads } from '../features/photos/useImageUploads';
import { StoreFields } from '../features/storeForm/StoreFields';
import {
  type StoreFormValues,
  storeSchema,
  type ValidStoreValues,
} from '../features/storeForm/storeSchema';
import { buildFormValues, buildStoreInput } from '../features/storeForm/storeValues';
import { useIsOnline } from '../lib/useIsOnline';

const fieldLabelKeys = {
  images: 'storeForm.images',
  name: 'storeForm.name',
  categories: 'storeForm.categories',
  coordinate: 'storeForm.location',
  address: 'storeForm.address',
  description: 'storeForm.description',
  tags: 'storeForm.tags',
  phone: 'storeForm.phone',
  website: 'store.website',
  openingHours: 'hours.title',
} as const;

const fieldNames = Object.keys(fieldLabelKeys) as (keyof StoreFormValues)[];

/** Registers a store, or edits the one in the route parameters. */
export function StoreFormScreen({
  route,
}: StaticScreenProps<{ store: Store } | undefined>): ReactNode {
  const store = route.params?.store;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const uploads = useImageUploads();
  const [idempotencyKey] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(storeSchema),
    defaultValues: buildFormValues(store),
  });
  const [isRetry, setIsRetry] = useState(false);
  const { errors, isDirty } = form.formState;
  const leaveAfterSave = useDiscardPrompt(isDirty);

  function writeStore(body: StoreInput): Promise<Store> {
    return store ? editStore(store.id, body) : registerStore(body, idempotencyKey, isRetry);
  }

  const submission = useMutation({
    mutationFn: (values: ValidStoreValues) =>
      uploads.submitWithUrls(values.images, (urls) => writeStore(buildStoreInput(values, urls))),
    onSuccess: ({ id }) => {
      showToast(t(store ? 'common.changesSaved' : 'storeForm.registered'));
      leaveAfterSave(
        store
          ? undefined
          : () => navigation.dispatch(StackActions.replace('StoreDetail', { storeId: id })),
      );
    },
    onError: (error) => {
      setIsRetry(isRetry || isTransientError(error));
      for (const fieldError of getProblem(error)?.errors ?? []) {
        form.setError(
          fieldNames.find((name) => name === fieldError.field) ?? 'root',
          { message: getFieldErrorMessage(fieldError) },
          { shouldFocus: true },
        );
      }
    },
  });

  const submissionMessage = submission.error ? getErrorMessage(submission.error) : undefined;
  // The fields themselves may be scrolled out of view.
  const invalidLabels = fieldNames
    .filter((name) => errors[name])
    .map((name) => t(fieldLabelKeys[name]));
  return (
    <Screen avoidsKeyboard={false}>
      <StackHeader isForm title={t(store ? 'storeForm.editTitle' : 'storeForm.registerTitle')} />
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.fields}
      >
        <StoreFields form={form} uploads={uploads} store={store} />
      </KeyboardAwareScrollView>
      <BottomBar>
        <ErrorText
          message={
            invalidLabels.length > 0
              ? t('storeForm.checkFields', { fields: invalidLabels.join(', ') })
              : submissionMessage
          }
        />
        <Button
          label={t('storeForm.submit')}
          disabled={!isOnline || uploads.isPicking}
          isLoading={submission.isPending}
          onPress={() => void form.handleSubmit((values) => submission.mutate(values))()}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
