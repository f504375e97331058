import type { Author, StoreReference } from '@degul/api-client';
import { sizes, spacing, textStyles } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { moreButtonLayoutWidth } from '../../components/MoreButton';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';

interface BylineProps {
  /** Undefined for a deleted account. */
  author: Author | undefined;
  /** Shown and opened in place of the author. */
  store?: StoreReference;
  avatarSize?: number;
  /** These two follow the name, or wrap below a long one. */
  badges?: ReactNode;
  age?: ReactNode;
  menu: ReactNode;
  /** Shown below the name and the menu button. */
  children?: ReactNode;
}

/** An author's avatar and name, both of which open their profile. */
export function Byline({
  author,
  store,
  avatarSize = sizes.touchTarget,
  badges,
  age,
  menu,
  children,
}: BylineProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = store?.name ?? author?.nickname;

  function handlePress(): void {
    if (store) {
      navigation.navigate('StoreDetail', { storeId: store.id });
    } else if (author) {
      navigation.navigate('Profile', { userId: author.id });
    }
  }

  return (
    <Row gap="md" align="flex-start">
      <Pressable
        aria-hidden
        tabIndex={-1}
        hitSlop={(sizes.touchTarget - avatarSize) / 2}
        onPress={handlePress}
      >
        <Avatar
          uri={store ? store.thumbnailUrl : author?.avatarUrl}
          size={avatarSize}
          fallbackIcon={store && 'storefront'}
        />
      </Pressable>
      <View style={[styles.details, { minHeight: avatarSize }]}>
        <Row wrap gap="xs" rowGap={0}>
          {name ? (
            <Touchable
              role="link"
              label={name}
              layoutHeight={textStyles.body.lineHeight}
              onPress={handlePress}
              style={styles.name}
            >
              <AppText weight="bold" numberOfLines={2}>
                {name}
              </AppText>
            </Touchable>
          ) : (
            <AppText weight="bold" color="textSecondary">
              {t('common.deletedUser')}
            </AppText>
          )}
          <Row wrap gap="xs" rowGap={0} style={styles.suffix}>
            {badges}
            {age}
          </Row>
        </Row>
        {children !== undefined && <View style={styles.body}>{children}</View>}
      </View>
      {menu}
    </Row>
  );
}

const nameTargetOverflow = 32;

const styles = StyleSheet.create({
  details: { flex: 1, justifyContent: 'center', gap: 2 },
  // The touch target extends under the suffix, so that a short name leaves no gap.
  name: { flexShrink: 1, paddingRight: nameTargetOverflow, marginRight: -nameTargetOverflow },
  body: { gap: 2, marginRight: -(spacing.md + moreButtonLayoutWidth) },
  suffix: { flexShrink: 1, pointerEvents: 'none' },
});
