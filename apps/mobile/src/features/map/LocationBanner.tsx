import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/context';
import { useDevicePosition } from './locationState';

/** Both platforms report an accuracy of kilometres when the user shares an approximate location. */
const approximateAccuracyMeters = 1000;

const messageKeys = {
  denied: 'map.locationDenied',
  unavailable: 'map.locationUnavailable',
  located: 'map.locationApproximate',
} as const;

export function LocationBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { geolocation } = useServices();
  const { result } = useDevicePosition();

  if (
    !result ||
    (result.status === 'located' && result.accuracyMeters < approximateAccuracyMeters)
  ) {
    return null;
  }

  const text = t(messageKeys[result.status]);
  const canRetry = result.status === 'unavailable';
  return (
    <Touchable
      label={text}
      onPress={canRetry ? onRetry : () => void geolocation.openSettings()}
      style={styles.banner}
    >
      <Banner
        icon="navigate-circle-outline"
        text={text}
        actionLabel={t(canRetry ? 'common.retry' : 'map.openSettings')}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
