import type { Place } from '@degul/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/overlays/Sheet';
import { closeSheet } from '../../components/overlays/sheetState';
import { SearchBox } from '../../components/SearchBox';
import type { Coordinate } from '../../lib/geo';
import { PlaceSuggestions } from '../map/PlaceSuggestions';

export function PlaceSearchSheet({
  center,
  onSelect,
}: {
  center: Coordinate;
  onSelect: (place: Place) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState({ term: '', isSubmitted: false });

  function handleSelect(place: Place): void {
    closeSheet();
    onSelect(place);
  }

  return (
    <Sheet isTall title={t('storeForm.searchPlace')}>
      <SearchBox
        label={t('storeForm.placePlaceholder')}
        onChangeTerm={(term) => setSearch({ term, isSubmitted: false })}
        onSubmitTerm={(term) => setSearch({ term, isSubmitted: true })}
      />
      <View>
        {search.term === '' ? (
          <AppText color="textSecondary">{t('storeForm.placeHint')}</AppText>
        ) : (
          <PlaceSuggestions {...search} center={center} onSelect={handleSelect} />
        )}
      </View>
    </Sheet>
  );
}
