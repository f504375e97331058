import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { AreaFilter } from '../../api/stores';
import { Chip } from '../../components/Chip';
import { CategoryChips } from '../stores/CategoryChips';

interface MapFiltersProps {
  filter: AreaFilter;
  onChange: (filter: AreaFilter) => void;
}

export function MapFilters({ filter, onChange }: MapFiltersProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        text={t('map.allCategories')}
        isSelected={filter.categories.length === 0}
        onPress={() => onChange({ ...filter, categories: [] })}
      />
      <CategoryChips
        selected={filter.categories}
        onChange={(categories) => onChange({ ...filter, categories })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: 10 },
});
