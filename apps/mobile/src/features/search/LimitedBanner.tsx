import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

export function LimitedBanner(): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      icon="information-circle-outline"
      text={t('search.limited')}
      hint={t('search.limitedHint')}
    />
  );
}
