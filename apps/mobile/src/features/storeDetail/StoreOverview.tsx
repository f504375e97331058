import type { Store } from '@degul/api-client';
import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { createStyles } from '../../theme/createStyles';
import { getMainCategory } from '../stores/categories';
import { StoreGallery } from './StoreGallery';
import { StoreSummaryView } from './StoreSummaryView';

export function StoreOverview({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <StoreGallery uris={store.images} category={getMainCategory(store.categories)} />
      <View style={styles.panel}>
        <StoreSummaryView store={store} />
        {store.description !== '' && <AppText>{store.description}</AppText>}
        <Row>
          <Icon name="location-outline" size={18} color="textSecondary" />
          <AppText>{store.address}</AppText>
        </Row>
        <AppText role="heading" variant="heading">
          {t('store.feedPosts')}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    gap: 10,
    marginTop: -radii.xl,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
}));
