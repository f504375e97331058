import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TabStripProps<Value> {
  tabs: { value: Value; label: string; count: number | undefined }[];
  selected: Value;
  onSelect: (value: NoInfer<Value>) => void;
}

export function TabStrip<Value extends string>({
  tabs,
  selected,
  onSelect,
}: TabStripProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ value, label, count }) => {
          const color = value === selected ? 'primaryText' : 'textSecondary';
          return (
            <Touchable
              key={value}
              role="tab"
              aria-selected={value === selected}
              label={`${label} ${count ?? ''}`.trim()}
              onPress={() => onSelect(value)}
              style={styles.tab}
            >
              <AppText weight="bold" color={color}>
                {label}{' '}
                <AppText variant="caption" color={color}>
                  {count}
                </AppText>
              </AppText>
              {value === selected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: { flexGrow: 1, alignItems: 'center', minHeight: 48, paddingHorizontal: 6 },
  indicator: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 0,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
