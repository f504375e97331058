import type { StoreSummary } from '@degul/api-client';
import { radii, spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AgeText } from '../../components/AgeText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Photo } from '../../components/Photo';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { HiddenBadge } from '../moderation/HiddenBadge';
import { getMainCategory } from '../stores/categories';
import { CategoryIcon } from '../stores/CategoryIcon';

export function StoreTile({ store }: { store: StoreSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { categories } = useTheme();
  const navigation = useNavigation();
  const category = getMainCategory(store.categories);

  return (
    <Touchable
      label={store.name}
      onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
    >
      <Card style={styles.card}>
        <Photo uri={store.thumbnailUrl} fallbackIcon="storefront-outline" style={styles.photo} />
        <View style={[styles.category, { backgroundColor: categories[category].fill }]}>
          <CategoryIcon isOnFill category={category} />
        </View>
        <View style={styles.texts}>
          <AppText weight="bold" numberOfLines={2}>
            {store.name}
          </AppText>
          <Row gap="xs">
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {t(`categories.${category}`)}
            </AppText>
            <AgeText time={store.createdAt} />
          </Row>
          <HiddenBadge content={store} />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { width: 150, flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  photo: { height: 100 },
  category: {
    position: 'absolute',
    top: 80,
    right: spacing.sm,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  texts: { paddingHorizontal: spacing.md, paddingVertical: 10 },
}));
