import type { Place } from '@degul/api-client';
import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlaceSuggestionsQuery } from '../../api/places';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import type { Coordinate } from '../../lib/geo';
import { NoMatches } from '../search/NoMatches';
import { useAutoSelect } from './useAutoSelect';

interface PlaceSuggestionsProps {
  term: string;
  center: Coordinate;
  /** Selects the first suggestion for `term` once it has loaded. */
  isSubmitted: boolean;
  /** Omits "No matches", because other suggestions are shown. */
  hasOtherMatches?: boolean;
  onSelect: (place: Place) => void;
}

export function PlaceSuggestions({
  term,
  center,
  isSubmitted,
  hasOtherMatches,
  onSelect,
}: PlaceSuggestionsProps): ReactNode {
  const placesQuery = usePlaceSuggestionsQuery(term, center);
  const firstPlace = placesQuery.isPlaceholderData ? undefined : placesQuery.data?.[0];
  useAutoSelect(isSubmitted ? firstPlace : undefined, onSelect);

  if (!placesQuery.data || placesQuery.isPaused) {
    return (
      <View style={styles.fallback}>
        <QueryFallback isInline query={placesQuery} />
      </View>
    );
  }
  if (placesQuery.data.length === 0 && !hasOtherMatches) {
    return <NoMatches term={term} />;
  }
  return placesQuery.data.map((place, index) => (
    <ListRow
      key={index}
      icon="location-outline"
      tone="neutral"
      label={place.name}
      detail={place.region}
      trailingIcon={null}
      onPress={() => onSelect(place)}
    />
  ));
}

const styles = StyleSheet.create({
  fallback: { padding: spacing.md },
});
