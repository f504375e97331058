import { shadows, spacing } from '@degul/theme';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchBox } from '../../components/SearchBox';
import { useBackButton } from '../../lib/useBackButton';
import { MapSuggestions, type MapSuggestionsProps } from './MapSuggestions';

/** The search box over the map. A tap outside its suggestions closes them. */
export function MapSearch({
  center,
  onSelectPlace,
  onSelectGoods,
}: Omit<MapSuggestionsProps, 'term' | 'isSubmitted'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [term, setTerm] = useState('');
  const [status, setStatus] = useState<'typing' | 'submitted' | 'dismissed'>('typing');
  // Changing the key empties the uncontrolled search box.
  const [searchBoxKey, setSearchBoxKey] = useState(0);
  const showsSuggestions = term !== '' && status !== 'dismissed';

  function handleChangeTerm(newTerm: string): void {
    setTerm(newTerm);
    setStatus('typing');
  }

  function dismissSuggestions(): void {
    Keyboard.dismiss();
    setStatus('dismissed');
  }

  function endSearch(): void {
    Keyboard.dismiss();
    setTerm('');
    setSearchBoxKey(searchBoxKey + 1);
  }
  useBackButton(useIsFocused() && showsSuggestions, endSearch);

  return (
    <>
      {showsSuggestions && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dismissSuggestions}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.container, { top: insets.top + spacing.sm }]}>
        <SearchBox
          key={searchBoxKey}
          label={t('map.searchPlaceholder')}
          onChangeTerm={handleChangeTerm}
          onSubmitTerm={() => setStatus('submitted')}
          onFocus={() => setStatus('typing')}
          style={styles.searchBox}
        />
        {showsSuggestions && (
          <MapSuggestions
            term={term}
            center={center}
            isSubmitted={status === 'submitted'}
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
    </>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, gap: spacing.sm },
  searchBox: { boxShadow: shadows.floating },
});
