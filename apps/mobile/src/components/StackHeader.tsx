import { sizes, spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Row } from './Row';

interface StackHeaderProps {
  title: string;
  /** A form is closed with a cross instead of a back arrow. */
  isForm?: boolean;
  action?: ReactNode;
  offlineHint?: string;
}

export function StackHeader({ title, isForm, action, offlineHint }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionWidth, setActionWidth] = useState<number>(sizes.touchTarget);

  return (
    <>
      <Row style={styles.header}>
        <View style={[styles.side, styles.leading]}>
          <IconButton
            icon={isForm ? 'close' : 'chevron-back'}
            label={t(isForm ? 'common.close' : 'common.back')}
            onPress={() => navigation.goBack()}
          />
        </View>
        <AppText role="heading" variant="heading" align="center" numberOfLines={2}>
          {title}
        </AppText>
        <View style={[styles.side, { minWidth: actionWidth }]} />
        <View
          style={styles.action}
          onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
        >
          {action}
        </View>
      </Row>
      <OfflineBanner hint={offlineHint} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.gutter },
  // Equal sides centre the title for as long as it fits between them.
  side: { flex: 1 },
  leading: { minWidth: sizes.touchTarget, alignItems: 'flex-start' },
  action: { position: 'absolute', right: spacing.gutter },
});
