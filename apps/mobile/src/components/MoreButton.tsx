import { sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { type MenuItem, MenuSheet } from './overlays/MenuSheet';
import { openSheet } from './overlays/sheetState';

interface MoreButtonProps {
  /** Names the button and its menu. */
  label: string;
  getItems: () => MenuItem[];
  /** `plain` sits in the top corner of a card or row. */
  variant?: 'plain' | 'outline';
}

/** The width that the `plain` variant takes in the layout. Its touch target overflows that width. */
export const moreButtonLayoutWidth = sizes.touchTarget - 2 * spacing.sm;

export function MoreButton({ label, getItems, variant = 'plain' }: MoreButtonProps): ReactNode {
  return (
    <IconButton
      icon="ellipsis-horizontal"
      variant={variant}
      label={label}
      onPress={() => openSheet(<MenuSheet title={label} items={getItems()} />)}
      style={variant === 'plain' && styles.corner}
    />
  );
}

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-start', marginHorizontal: -spacing.sm, marginVertical: -spacing.md },
});
