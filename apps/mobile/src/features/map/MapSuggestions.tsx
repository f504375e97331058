import type { Place } from '@degul/api-client';
import { shadows, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useGoodsSuggestionsQuery } from '../../api/goods';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Coordinate } from '../../lib/geo';
import { PlaceSuggestions } from './PlaceSuggestions';
import { useAutoSelect } from './useAutoSelect';

export interface MapSuggestionsProps {
  term: string;
  center: Coordinate;
  /** Selects the first suggestion for `term` once it has loaded. */
  isSubmitted: boolean;
  onSelectPlace: (place: Place) => void;
  onSelectGoods: (label: string) => void;
}

const maxGoodsCount = 3;

export function MapSuggestions({
  term,
  center,
  isSubmitted,
  onSelectPlace,
  onSelectGoods,
}: MapSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const goodsQuery = useGoodsSuggestionsQuery(term);
  const goods = goodsQuery.data?.slice(0, maxGoodsCount) ?? [];

  // Goods are listed first, so a place can be selected only when they are known.
  const canSelect = isSubmitted && !goodsQuery.isPending && !goodsQuery.isPlaceholderData;
  useAutoSelect(canSelect ? goods[0]?.label : undefined, onSelectGoods);

  return (
    <Card style={[styles.card, { maxHeight: frame.height * 0.42 }]}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {goods.map(({ label, storeCount }) => (
          <ListRow
            key={label}
            icon="pricetag-outline"
            label={label}
            detail={t('goods.storeCount', { count: storeCount })}
            trailingIcon={null}
            onPress={() => onSelectGoods(label)}
          />
        ))}
        <PlaceSuggestions
          term={term}
          center={center}
          isSubmitted={canSelect && goods.length === 0}
          hasOtherMatches={goods.length > 0}
          onSelect={onSelectPlace}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs, boxShadow: shadows.floating },
});
