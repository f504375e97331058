import type { Category } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useTheme } from '../../theme/useTheme';
import { allCategories } from './categories';
import { CategoryIcon } from './CategoryIcon';

interface CategoryChipsProps {
  selected: Category[];
  onChange: (selected: Category[]) => void;
}

/** One checkbox chip for each category. The parent lays them out. */
export function CategoryChips({ selected, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();

  function toggleCategory(category: Category): void {
    onChange(
      selected.includes(category)
        ? selected.filter((other) => other !== category)
        : [...selected, category],
    );
  }

  return allCategories.map((category) => (
    <Chip
      key={category}
      text={t(`categories.${category}`)}
      icon={<CategoryIcon category={category} />}
      isSelected={selected.includes(category)}
      selectedTone={theme.categories[category]}
      onPress={() => toggleCategory(category)}
    />
  ));
}
