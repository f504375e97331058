import type { Store } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import type { ImageUploads } from '../photos/useImageUploads';
import { CategoryChips } from '../stores/CategoryChips';
import { LocationFields } from './LocationFields';
import { OpeningHoursField } from './OpeningHoursField';
import { SimilarStoreWarning } from './SimilarStoreWarning';
import { StoreImagesField } from './StoreImagesField';
import { type StoreFieldProps, storeLimits } from './storeSchema';

interface StoreFieldsProps extends StoreFieldProps {
  uploads: ImageUploads;
  /** The store that is being edited. */
  store: Store | undefined;
}

export function StoreFields({ form, uploads, store }: StoreFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const categories = useController({ control, name: 'categories' });

  return (
    <>
      <StoreImagesField form={form} uploads={uploads} />
      <FormTextField
        control={control}
        name="name"
        label={t('storeForm.name')}
        characterLimit={storeLimits.nameLength}
      />
      <Field
        label={t('storeForm.categories')}
        hint={t('storeForm.categoriesHint')}
        error={categories.fieldState.error?.message}
      >
        <Row wrap>
          <CategoryChips selected={categories.field.value} onChange={categories.field.onChange} />
        </Row>
      </Field>
      <LocationFields form={form} savedCoordinate={store} />
      <SimilarStoreWarning form={form} storeId={store?.id} />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('storeForm.description')}
        characterLimit={storeLimits.descriptionLength}
      />
      <FormTextField
        control={control}
        name="tags"
        label={t('storeForm.tags')}
        hint={t('storeForm.tagsHint', { limit: storeLimits.tagCount })}
        placeholder={t('storeForm.tagsPlaceholder')}
        autoCapitalize="none"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('storeForm.phone')}
        hint={t('common.optional')}
        placeholder="02-123-4567"
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="website"
        label={t('store.website')}
        hint={t('common.optional')}
        placeholder="shop.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <OpeningHoursField form={form} />
    </>
  );
}
