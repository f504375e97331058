import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { ListHeader } from './ListHeader';
import { Touchable } from './Touchable';

export function OutdatedBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListHeader>
      <Touchable label={`${t('states.outdated')}, ${t('common.retry')}`} onPress={onRetry}>
        <Banner
          icon="alert-circle-outline"
          text={t('states.outdated')}
          actionLabel={t('common.retry')}
        />
      </Touchable>
    </ListHeader>
  );
}
