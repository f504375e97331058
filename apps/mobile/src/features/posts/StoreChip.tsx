import type { StoreReference } from '@degul/api-client';
import { sizes } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';

/** `store` is undefined if the tagged store was removed. */
export function StoreChip({ store }: { store: StoreReference | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!store) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t('post.storeRemoved')}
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
