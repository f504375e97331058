import type { Post } from '@degul/api-client';
import { sizes } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';

/** A post or a review that refers to a store. */
type StoreContent = Pick<Post, 'store' | 'isStoreOwnerBlocked'>;

/** Returns the name of the store of `content`, or the reason why it is not shown. */
export function formatStoreName(content: StoreContent, t: TFunction): string {
  return (
    content.store?.name ??
    t(content.isStoreOwnerBlocked ? 'post.storeBlocked' : 'post.storeRemoved')
  );
}

export function StoreChip({ content }: { content: StoreContent }): ReactNode {
  const { store } = content;
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!store) {
    return (
      <AppText variant="caption" color="textSecondary">
        {formatStoreName(content, t)}
      </AppText>
    );
  }
  return (
    <Touchable
      role="link"
      label={store.name}
      onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
      style={styles.chip}
    >
      <Badge icon="location" text={store.name} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overflows downward only, because the author's name is directly above.
  chip: {
    flexShrink: 1,
    justifyContent: 'flex-start',
    marginBottom: sizes.badge - sizes.touchTarget,
  },
});
