import type { Category } from '@degul/api-client';

import type { IconName } from '../../components/Icon';

export const categoryIcons: Record<Category, IconName> = {
  capsule_toys: 'contrast',
  figures: 'cube',
  character_goods: 'happy',
  trading_cards: 'copy',
  lottery_prize_goods: 'ticket',
  other: 'shapes',
};

export const allCategories = Object.keys(categoryIcons) as Category[];

export function getMainCategory(categories: Category[]): Category {
  return categories[0] ?? 'other';
}
