import {
  applyModerationAction,
  createReport,
  listReportGroups,
  type ModerationAction,
  type ReportGroup,
  type ReportInput,
  type ReportState,
  suspendUser,
  unsuspendUser,
} from '@degul/api-client';

import type { PagedQuery } from '../lib/queryState';
import { invalidateAllQueries, invalidateQueries } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

const reportsKey = ['reports'];

export function useReportGroupsQuery(
  state: ReportState,
): PagedQuery<ReportGroup> & { openCount?: number } {
  const { pages, ...query } = usePagedQuery({
    queryKey: [...reportsKey, state],
    fetchPage: (cursor, signal) => listReportGroups({ query: { state, cursor }, signal }),
    staleTime: 0,
  });
  return { ...query, openCount: pages?.[0]?.openCount };
}

export async function submitReport(body: ReportInput): Promise<void> {
  await createReport({ body });
  invalidateQueries(reportsKey);
}

export async function moderateTarget(body: ModerationAction): Promise<void> {
  await applyModerationAction({ body });
  invalidateAllQueries();
}

export async function setMemberSuspended(userId: string, isSuspended: boolean): Promise<void> {
  await (isSuspended ? suspendUser : unsuspendUser)({ path: { id: userId } });
  invalidateAllQueries();
}
