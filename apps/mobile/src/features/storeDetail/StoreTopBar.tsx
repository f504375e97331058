import type { StoreSummary } from '@degul/api-client';
import { sizes, spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useIsNarrowScreen } from '../../lib/useIsNarrowScreen';
import { useIsOnline } from '../../lib/useIsOnline';
import { createStyles } from '../../theme/createStyles';
import { OpenStateText } from '../hours/OpenStateText';

interface StoreTopBarProps {
  /** Present once the gallery has scrolled away. The bar is then opaque and names the store. */
  titleStore?: StoreSummary;
  actions?: ReactNode;
  /** Pinned below the bar. */
  children?: ReactNode;
}

export function StoreTopBar({ titleStore, actions, children }: StoreTopBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowScreen();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, titleStore && styles.opaque, { paddingTop: insets.top }]}>
      <Row style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          <AppText variant={isNarrow ? 'body' : 'heading'} weight="bold" numberOfLines={1}>
            {titleStore?.name}
          </AppText>
          {titleStore && !isOnline && (
            <AppText variant="caption" weight="bold" color="accentText">
              {t('states.offline')}
            </AppText>
          )}
          {titleStore?.openState && isOnline && (
            <OpenStateText openState={titleStore.openState} numberOfLines={1} />
          )}
        </View>
        {actions}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  opaque: {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 0 ${colors.border}`,
    pointerEvents: 'auto',
  },
  row: { minHeight: sizes.header, paddingHorizontal: spacing.gutter },
  title: { flex: 1, marginLeft: spacing.xs },
}));
