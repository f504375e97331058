import { shadows, spacing } from '@degul/theme';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SearchBox } from '../../components/SearchBox';
import { useBackButton } from '../../lib/useBackButton';
import { MapSuggestions, type MapSuggestionsProps } from './MapSuggestions';

export function MapSearch({
  center,
  onSelectPlace,
  onSelectGoods,
}: Omit<MapSuggestionsProps, 'term'>): ReactNode {
  const { t } = useTranslation();
  const [term, setTerm] = useState('');
  // Changing the key empties the uncontrolled search box.
  const [searchBoxKey, setSearchBoxKey] = useState(0);

  function endSearch(): void {
    Keyboard.dismiss();
    setTerm('');
    setSearchBoxKey(searchBoxKey + 1);
  }
  useBackButton(useIsFocused() && term !== '', endSearch);

  return (
    <View style={styles.container}>
      <SearchBox
        key={searchBoxKey}
        label={t('map.searchPlaceholder')}
        onChangeTerm={setTerm}
        style={styles.searchBox}
      />
      {term !== '' && (
        <MapSuggestions
          term={term}
          center={center}
          onSelectPlace={(place) => {
            endSearch();
            onSelectPlace(place);
          }}
          onSelectGoods={(label) => {
            endSearch();
            onSelectGoods(label);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginHorizontal: spacing.gutter },
  searchBox: { boxShadow: shadows.floating },
});
