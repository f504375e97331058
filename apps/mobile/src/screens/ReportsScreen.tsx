import type { ReportState } from '@degul/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportGroupsQuery } from '../api/moderation';
import { Badge } from '../components/Badge';
import { CardListSkeleton } from '../components/CardListSkeleton';
import { EmptyState } from '../components/EmptyState';
import { ListHeader } from '../components/ListHeader';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { StackHeader } from '../components/StackHeader';
import { ReportGroupCard } from '../features/moderation/ReportGroupCard';
import { useIsNarrowScreen } from '../lib/useIsNarrowScreen';

const reportStates: ReportState[] = ['open', 'actioned', 'dismissed'];

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const [selectedState, setSelectedState] = useState<ReportState>('open');
  const groupsQuery = useReportGroupsQuery(selectedState);

  function getStateLabel(state: ReportState): string {
    return state === 'open' && groupsQuery.openCount
      ? `${t('reports.open')} · ${groupsQuery.openCount}`
      : t(`reports.${state}`);
  }

  return (
    <Screen>
      <StackHeader
        title={t('reports.title')}
        action={!isNarrow && <Badge icon="shield-checkmark" text={t('reports.moderator')} />}
      />
      <ListHeader>
        <SegmentedControl
          values={reportStates}
          selected={selectedState}
          getLabel={getStateLabel}
          onSelect={setSelectedState}
        />
      </ListHeader>
      <PagedList
        key={selectedState}
        query={groupsQuery}
        renderItem={(group) => <ReportGroupCard group={group} />}
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            title={t('reports.emptyTitle')}
            message={t(
              selectedState === 'open'
                ? 'reports.emptyOpenMessage'
                : 'reports.emptyResolvedMessage',
            )}
          />
        }
      />
    </Screen>
  );
}
