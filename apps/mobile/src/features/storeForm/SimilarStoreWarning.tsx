import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useSimilarStoresQuery } from '../../api/storeAreas';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { typingDelayMs } from '../../lib/typingDelay';
import { StoreRow } from '../stores/StoreRow';
import type { StoreFieldProps } from './storeSchema';

export function SimilarStoreWarning({
  form,
  storeId,
}: StoreFieldProps & { storeId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const [name] = useDebounce(
    useWatch({ control: form.control, name: 'name' }).trim(),
    typingDelayMs,
  );
  const coordinate = useWatch({ control: form.control, name: 'coordinate' });
  const similarStores =
    useSimilarStoresQuery(name, coordinate).data?.items.filter((store) => store.id !== storeId) ??
    [];

  return (
    similarStores.length > 0 && (
      <Card>
        <Banner
          icon="warning-outline"
          text={t('storeForm.similarTitle')}
          hint={t('storeForm.similarHint')}
        />
        {similarStores.map((store) => (
          <StoreRow key={store.id} store={store} />
        ))}
      </Card>
    )
  );
}
