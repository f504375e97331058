import type { Comment, Post } from '@degul/api-client';
import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AgeText } from '../../components/AgeText';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { MoreButton } from '../../components/MoreButton';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { Row } from '../../components/Row';
import { TextButton } from '../../components/TextButton';
import { createStyles } from '../../theme/createStyles';
import { HiddenBadge } from '../moderation/HiddenBadge';
import { buildContentMenuItems } from '../moderation/menuItems';
import { Byline } from '../profile/Byline';
import { buildAuthorMenuItems } from '../writes/authorMenuItems';

interface CommentRowProps {
  comment: Comment;
  post: Post;
  hasReplyBelow: boolean;
  onReply: () => void;
  onEdit: () => void;
  onDelete: () => Promise<void>;
}

const avatarSize = 34;
const replyAvatarSize = 28;
const replyIndent = avatarSize + spacing.md;
const threadLineOffset = avatarSize / 2 - 1;

export function CommentRow({
  comment,
  post,
  hasReplyBelow,
  onReply,
  onEdit,
  onDelete,
}: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReply = comment.parentId !== undefined;
  const threadLine = hasReplyBelow && (
    <View style={[styles.threadLine, isReply && styles.replyThreadLine]} />
  );

  if (comment.status === 'deleted') {
    return (
      <Row gap="md">
        {threadLine}
        <Avatar uri={undefined} size={avatarSize} fallbackIcon="trash-outline" />
        <AppText color="textSecondary">{t('comments.deleted')}</AppText>
      </Row>
    );
  }

  const badges = (
    <>
      {comment.authorId === post.authorId && <Badge isSmall text={t('comments.author')} />}
      {comment.authorId === post.store?.ownerId && (
        <Badge isSmall tone="accent" text={t('comments.owner')} />
      )}
    </>
  );
  const getMenuItems = (): MenuItem[] =>
    buildContentMenuItems('comment', comment, buildAuthorMenuItems('comment', onEdit, onDelete));

  return (
    <View role="listitem" style={isReply && styles.reply}>
      {threadLine}
      {isReply && <View style={styles.connector} />}
      <Byline
        author={comment.author}
        avatarSize={isReply ? replyAvatarSize : avatarSize}
        badges={badges}
        age={<AgeText time={comment.createdAt} isEdited={comment.editedAt !== undefined} />}
        menu={<MoreButton label={t('comments.options')} getItems={getMenuItems} />}
      >
        <HiddenBadge content={comment} />
        <AppText selectable>{comment.text}</AppText>
        {!isReply && comment.status === 'active' && (
          <TextButton label={t('comments.reply')} onPress={onReply} style={styles.replyButton} />
        )}
      </Byline>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  reply: { marginLeft: replyIndent },
  threadLine: {
    position: 'absolute',
    left: threadLineOffset,
    top: avatarSize + spacing.xs,
    bottom: -spacing.md,
    borderLeftWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  replyThreadLine: { left: threadLineOffset - replyIndent, top: 0 },
  connector: {
    position: 'absolute',
    left: threadLineOffset - replyIndent,
    width: 24,
    height: replyAvatarSize / 2,
    borderLeftWidth: 1.5,
    borderBottomWidth: 1.5,
    borderBottomLeftRadius: radii.sm,
    borderColor: colors.borderStrong,
  },
  replyButton: { alignSelf: 'flex-start', justifyContent: 'flex-start' },
}));
