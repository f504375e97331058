import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListHeader } from '../../components/ListHeader';

export function LimitedBanner(): ReactNode {
  const { t } = useTranslation();

  return (
    <ListHeader>
      <Banner
        icon="information-circle-outline"
        text={t('search.limited')}
        hint={t('search.limitedHint')}
      />
    </ListHeader>
  );
}
