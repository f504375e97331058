import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '../lib/queryState';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { SkeletonRow } from './SkeletonRow';

interface QueryFallbackProps {
  query: QueryState;
  /** Defaults to rows with an avatar. */
  skeleton?: ReactNode;
  isInline?: boolean;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, skeleton, isInline }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState
        isInline={isInline}
        icon="cloud-offline-outline"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        isInline={isInline}
        icon="alert-circle-outline"
        title={t('states.errorTitle')}
        message={t('states.errorMessage')}
        action={
          <Button
            isCompact
            variant="outline"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void query.refetch()}
          />
        }
      />
    );
  }
  return (
    skeleton ?? (
      <Skeleton count={3}>
        <SkeletonRow />
      </Skeleton>
    )
  );
}
