import type { ReportGroup } from '@degul/api-client';
import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Photo } from '../../components/Photo';
import { Row } from '../../components/Row';
import { createStyles } from '../../theme/createStyles';
import { ContentLink } from '../links/ContentLink';
import { ProfileLink } from '../profile/ProfileLink';

/** The text as it was reported, which opens the screen that shows the target, and its author. */
export function ReportedContent({ group }: { group: ReportGroup }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { author, postId, storeId, texts, thumbnailUrl } = group;
  const nickname = author?.nickname ?? t('common.deletedUser');
  // The snapshot of a store starts with its name.
  const heading = group.targetType === 'store' ? texts[0]?.split('\n')[0] : nickname;

  return (
    <Row align="flex-start" style={styles.content}>
      {author && (
        <ProfileLink author={author}>
          <Avatar uri={author.avatarUrl} />
        </ProfileLink>
      )}
      <ContentLink
        postId={postId}
        storeId={storeId}
        label={[nickname, ...texts].join(', ')}
        style={styles.texts}
      >
        <AppText variant="caption" weight="bold">
          {heading}
        </AppText>
        {texts.map((text) => (
          <AppText key={text}>{text.replace(`${heading}\n`, '')}</AppText>
        ))}
      </ContentLink>
      {thumbnailUrl !== undefined && <Photo uri={thumbnailUrl} style={styles.photo} />}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.surfaceSubtle },
  photo: { width: 56, height: 56, borderRadius: radii.sm },
  texts: { flex: 1, gap: 2 },
}));
