import type { ReportGroup } from '@degul/api-client';
import { radii, sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
      <View style={styles.pictures}>
        {author && (
          <ProfileLink author={author}>
            <Avatar uri={author.avatarUrl} />
          </ProfileLink>
        )}
        {thumbnailUrl !== undefined && <Photo uri={thumbnailUrl} style={styles.photo} />}
      </View>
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
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.surfaceSubtle },
  pictures: { gap: spacing.sm },
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.sm },
  texts: { flex: 1, gap: 2 },
}));
