import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function NoMatches({ term }: { term: string }): ReactNode {
  const { t } = useTranslation();

  if (term === '') {
    return (
      <EmptyState
        icon="storefront-outline"
        title={t('search.noStoresTitle')}
        message={t('search.noStoresMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('search.noMatches', { term })}
      message={t('search.noMatchesMessage')}
    />
  );
}
