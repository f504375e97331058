import type { ReactNode } from 'react';

import { useTheme } from '../theme/useTheme';
import { Badge } from './Badge';

export function PhotoCounter({ index, total }: { index: number; total: number }): ReactNode {
  const { colors } = useTheme();

  return (
    total > 1 && (
      <Badge
        icon="images-outline"
        text={`${index + 1} / ${total}`}
        tone={{ tint: colors.scrim, text: colors.textOnScrim }}
      />
    )
  );
}
