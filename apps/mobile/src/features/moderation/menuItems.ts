import type { Author, Profile, TargetType } from '@degul/api-client';
import { t } from 'i18next';

import { getSession } from '../../auth/session';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import {
  endSuspension,
  startBlock,
  startHide,
  startProfileReset,
  startReport,
  startSuspension,
  type Target,
  unhideTarget,
} from './moderationActions';

interface Content {
  id: string;
  author?: Author;
  status: string;
}

function buildReportItem(target: Target): MenuItem {
  return {
    label: t('moderation.report'),
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => startReport(target),
  };
}

function buildBlockItem(author: Author): MenuItem {
  return {
    label: t('blocks.blockMember', { nickname: author.nickname }),
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () => startBlock(author),
  };
}

/** The moderator's action on a target: Hide or Unhide, which for a member is a suspension or its end. */
export function buildModeratorItem(target: Target, isRestricted: boolean): MenuItem {
  if (target.targetType === 'user') {
    return isRestricted
      ? {
          label: t('moderation.unsuspend'),
          icon: 'lock-open-outline',
          onPress: () => endSuspension(target.targetId),
        }
      : {
          label: t('moderation.suspend'),
          icon: 'lock-closed-outline',
          isDestructive: true,
          onPress: () => startSuspension(target.targetId),
        };
  }
  return isRestricted
    ? { label: t('moderation.unhide'), icon: 'eye-outline', onPress: () => unhideTarget(target) }
    : {
        label: t('moderation.hide'),
        icon: 'eye-off-outline',
        isDestructive: true,
        onPress: () => startHide(target),
      };
}

/** The menu of another member's profile. */
export function buildProfileMenuItems(profile: Profile): MenuItem[] {
  const target = { targetType: 'user', targetId: profile.id } as const;

  const items = [buildReportItem(target)];
  if (!profile.isBlocked) {
    items.push(buildBlockItem(profile));
  }
  if (getSession()?.user.role === 'moderator') {
    items.push(buildModeratorItem(target, profile.isSuspended === true), {
      label: t('moderation.resetProfile'),
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => startProfileReset(profile.id),
    });
  }
  return items;
}

/** The menu of any content: `authorItems` for its author, Report and Block for others, and Hide for moderators. */
export function buildContentMenuItems(
  targetType: TargetType,
  { id, author, status }: Content,
  authorItems: MenuItem[],
): MenuItem[] {
  const viewer = getSession()?.user;
  const target = { targetType, targetId: id };

  const items = viewer && viewer.id === author?.id ? [...authorItems] : [buildReportItem(target)];
  if (author && author.id !== viewer?.id) {
    items.push(buildBlockItem(author));
  }
  if (viewer?.role === 'moderator') {
    items.push(buildModeratorItem(target, status === 'hidden'));
  }
  return items;
}
