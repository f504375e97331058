import type { Author, ReportReason, TargetType } from '@degul/api-client';
import { t } from 'i18next';

import { blockMember, unblockMember } from '../../api/blocks';
import { moderateTarget, setMemberSuspended, submitReport } from '../../api/moderation';
import { showConfirmation } from '../../components/overlays/dialogState';
import { openSheet } from '../../components/overlays/sheetState';
import { requireMember } from '../signIn/requireMember';
import { runWrite } from '../writes/runWrite';
import { ReasonSheet } from './ReasonSheet';

export interface Target {
  targetType: TargetType;
  targetId: string;
}

export function startReport({ targetType, targetId }: Target): void {
  const handleSelect = (reason: ReportReason): void =>
    runWrite(() => submitReport({ targetType, targetId, reason }), t('moderation.reported'));

  requireMember(() =>
    openSheet(<ReasonSheet purpose="report" targetType={targetType} onSelect={handleSelect} />),
  );
}

export function startHide({ targetType, targetId }: Target): void {
  const handleSelect = (reason: ReportReason): void =>
    runWrite(
      () => moderateTarget({ targetType, targetId, action: 'hide', reason }),
      t('moderation.hideDone'),
    );

  openSheet(<ReasonSheet purpose="hide" targetType={targetType} onSelect={handleSelect} />);
}

export function unhideTarget({ targetType, targetId }: Target): void {
  runWrite(
    () => moderateTarget({ targetType, targetId, action: 'unhide' }),
    t('moderation.unhideDone'),
  );
}

export function dismissReports({ targetType, targetId }: Target): void {
  showConfirmation({
    title: t('moderation.dismissTitle'),
    message: t('moderation.dismissMessage'),
    confirmLabel: t('moderation.dismiss'),
    onConfirm: () =>
      runWrite(
        () => moderateTarget({ targetType, targetId, action: 'dismiss' }),
        t('moderation.dismissDone'),
      ),
  });
}

export function startBlock({ id, nickname }: Author): void {
  requireMember(() =>
    showConfirmation({
      title: t('blocks.confirmTitle', { nickname }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.block'),
      onConfirm: () => runWrite(() => blockMember(id), t('blocks.blocked', { nickname })),
    }),
  );
}

export function endBlock({ id, nickname }: Author): void {
  runWrite(() => unblockMember(id), t('blocks.unblocked', { nickname }));
}

export function startProfileReset(userId: string): void {
  const handleSelect = (reason: ReportReason): void =>
    runWrite(
      () =>
        moderateTarget({ targetType: 'user', targetId: userId, action: 'reset_profile', reason }),
      t('moderation.resetProfileDone'),
    );

  openSheet(<ReasonSheet purpose="resetProfile" targetType="user" onSelect={handleSelect} />);
}

export function startSuspension(userId: string): void {
  showConfirmation({
    title: t('moderation.suspendTitle'),
    message: t('moderation.suspendMessage'),
    confirmLabel: t('moderation.suspend'),
    onConfirm: () => runWrite(() => setMemberSuspended(userId, true), t('moderation.suspendDone')),
  });
}

export function endSuspension(userId: string): void {
  runWrite(() => setMemberSuspended(userId, false), t('moderation.unsuspendDone'));
}
