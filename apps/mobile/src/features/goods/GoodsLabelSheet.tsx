import { sizes } from '@degul/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import * as z from 'zod/mini';

import { useGoodsSuggestionsQuery } from '../../api/goods';
import { Carousel } from '../../components/Carousel';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { closeSheetWithToast } from '../../components/overlays/sheetState';
import { Row } from '../../components/Row';
import { createTextSchema } from '../../i18n/textSchema';
import { typingDelayMs } from '../../lib/typingDelay';
import { useIsOnline } from '../../lib/useIsOnline';
import { FormSheet } from '../writes/FormSheet';

interface GoodsLabelSheetProps {
  title: string;
  submitLabel: string;
  getSuccessMessage: (label: string) => string;
  saveLabel: (label: string) => Promise<void>;
}

const maxLabelLength = 20;
const labelSchema = z.object({ label: createTextSchema(1, maxLabelLength) });

/** Asks for a goods label and suggests existing ones, so that members converge on one spelling. */
export function GoodsLabelSheet({
  title,
  submitLabel,
  getSuccessMessage,
  saveLabel,
}: GoodsLabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(labelSchema), defaultValues: { label: '' } });
  const [term] = useDebounce(
    useWatch({ control: form.control, name: 'label' }).trim(),
    typingDelayMs,
  );
  const suggestionsQuery = useGoodsSuggestionsQuery(term);
  const submission = useMutation({ mutationFn: saveLabel });

  const handleSubmit = form.handleSubmit(({ label }) =>
    submission.mutate(label, {
      onSuccess: () => closeSheetWithToast(getSuccessMessage(label.trim())),
    }),
  );

  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      hasChanges={form.formState.isDirty}
      submission={submission}
      onSubmit={handleSubmit}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('goods.name')}
        placeholder={t('goods.placeholder')}
        characterLimit={maxLabelLength}
        autoCapitalize="none"
        onSubmitEditing={() => isOnline && !submission.isPending && void handleSubmit()}
      />
      <Carousel>
        <Row style={styles.suggestions}>
          {suggestionsQuery.data?.map(({ label }) => (
            <Chip
              key={label}
              icon="pricetag-outline"
              text={label}
              onPress={() =>
                form.setValue('label', label, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Row>
      </Carousel>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { minHeight: sizes.touchTarget },
});
