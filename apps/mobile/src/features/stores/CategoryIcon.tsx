import type { Category } from '@degul/api-client';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { useTheme } from '../../theme/useTheme';
import { categoryIcons } from './categories';

interface CategoryIconProps {
  category: Category;
  size?: number;
  /** Whether the icon is drawn on the category's fill colour. */
  isOnFill?: boolean;
}

export function CategoryIcon({ category, size = 15, isOnFill }: CategoryIconProps): ReactNode {
  const { categories, colors } = useTheme();
  const color = isOnFill ? colors.textOnFill : categories[category].text;

  return (
    <Icon
      name={categoryIcons[category]}
      size={size}
      style={[{ color }, category === 'capsule_toys' && styles.capsule]}
    />
  );
}

const styles = StyleSheet.create({
  capsule: { transform: [{ rotate: '66deg' }] },
});
