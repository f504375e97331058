import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';

export const starValues = [1, 2, 3, 4, 5];

function getStarIcon(rating: number, value: number): IconName {
  if (rating >= value - 0.25) {
    return 'star';
  }
  return rating >= value - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ rating, size = 14 }: { rating: number; size?: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { count: Math.round(rating * 10) / 10 })}
      style={styles.stars}
    >
      {starValues.map((value) => (
        <Icon key={value} name={getStarIcon(rating, value)} size={size} color="accent" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 1 },
});
