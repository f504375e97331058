import type { Review } from '@degul/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useSaveReviewMutation } from '../../api/reviews';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { closeSheetWithToast } from '../../components/overlays/sheetState';
import { createTextSchema } from '../../i18n/textSchema';
import { FormSheet } from '../writes/FormSheet';
import { RatingInput } from './RatingInput';

interface ReviewSheetProps {
  storeId: string;
  /** The member's existing review. */
  review: Review | undefined;
}

const maxReviewLength = 300;

const reviewSchema = z.object({
  rating: z.number().check(z.minimum(1, { error: () => t('reviews.ratingRequired') })),
  text: createTextSchema(1, maxReviewLength),
});

export function ReviewSheet({ storeId, review }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: { rating: review?.rating ?? 0, text: review?.text ?? '' },
  });
  const rating = useController({ control: form.control, name: 'rating' });
  const submission = useSaveReviewMutation(storeId);

  const handleSubmit = form.handleSubmit((values) =>
    submission.mutate(values, { onSuccess: () => closeSheetWithToast(t('reviews.saved')) }),
  );

  return (
    <FormSheet
      title={t(review ? 'reviews.edit' : 'reviews.write')}
      submitLabel={t('reviews.submit')}
      hasChanges={form.formState.isDirty}
      submission={submission}
      onSubmit={handleSubmit}
    >
      <Field label={t('reviews.rating')} error={rating.fieldState.error?.message}>
        <RatingInput rating={rating.field.value} onChange={rating.field.onChange} />
      </Field>
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('targets.review')}
        placeholder={t('reviews.placeholder')}
        characterLimit={maxReviewLength}
      />
    </FormSheet>
  );
}
