import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { AreaFilter } from '../../api/storeAreas';
import { Chip } from '../../components/Chip';
import { RemovableChip } from '../../components/RemovableChip';
import { CategoryChips } from '../stores/CategoryChips';

interface MapFiltersProps {
  filter: AreaFilter;
  onChange: (filter: AreaFilter) => void;
}

export function MapFilters({ filter, onChange }: MapFiltersProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView
      key={filter.goods}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {filter.goods !== undefined && (
        <RemovableChip
          isTinted
          icon="pricetag"
          text={filter.goods}
          onRemove={() => onChange({ ...filter, goods: undefined })}
        />
      )}
      <Chip
        isSolid
        text={t('map.allCategories')}
        isSelected={filter.categories.length === 0}
        onPress={() => onChange({ ...filter, categories: [] })}
      />
      <Chip
        icon="time-outline"
        text={t('map.openNow')}
        isSelected={filter.openNow === true}
        onPress={() => onChange({ ...filter, openNow: filter.openNow ? undefined : true })}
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
