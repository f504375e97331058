import { radii, shadows } from '@degul/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selected: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  selected,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selected}
          label={getLabel(value)}
          onPress={() => onSelect(value)}
          style={styles.target}
        >
          <View style={[styles.segment, value === selected && styles.selectedSegment]}>
            <AppText
              variant="caption"
              weight="bold"
              align="center"
              color={value === selected ? 'text' : 'textSecondary'}
            >
              {getLabel(value)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceSubtle },
  target: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',

    borderRadius: radii.pill,
  },
  selectedSegment: {
    backgroundColor: isDark ? colors.borderStrong : colors.surface,
    boxShadow: shadows.card,
  },
}));
