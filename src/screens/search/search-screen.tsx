import { useFocusEffect } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import type { SearchFilter } from '../../domain/library/collection';
import { BACK_ICON } from '../../ui/back-header';
import { IconButton } from '../../ui/icon-button';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { sizes, spacing } from '../../ui/theme/tokens';
import { SelectionActions } from '../item-actions/selection-actions';
import { SelectionHeader } from '../media-grid/selection-header';
import { useSelection } from '../media-grid/use-selection';
import { SearchFilters } from './search-filters';
import { SearchResults, type SearchCollection } from './search-results';
import { SearchSuggestions } from './search-suggestions';

const TYPING_DELAY_MS = 200;

export function SearchScreen(): ReactElement {
  const selection = useSelection();
  const [typedText, setTypedText] = useState('');
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilter[]>([]);
  // The field mounts again after each selection, and must not bring the keyboard back then.
  const [shouldFocus, setShouldFocus] = useState(true);
  const collection = useMemo<SearchCollection>(
    () => ({ type: 'search', text, filters }),
    [text, filters],
  );

  useEffect(() => {
    const timer = setTimeout(() => setText(typedText.trim()), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText]);
  useEffect(() => selection.state.subscribe(() => setShouldFocus(false)), [selection]);
  // The Viewer opens over this screen without unmounting the field.
  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));

  function replaceText(newText: string): void {
    setTypedText(newText);
    setText(newText);
  }

  function chooseSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    replaceText(suggestion);
  }

  function changeFilters(newFilters: SearchFilter[]): void {
    Keyboard.dismiss();
    selection.clear();
    setFilters(newFilters);
  }

  return (
    <Screen>
      <SelectionHeader selection={selection} wholeCollection={collection}>
        <View style={styles.header}>
          <IconButton icon={BACK_ICON} label="Back" onPress={navigateBack} />
          <View style={styles.fill}>
            <TextField
              label="Search"
              isLabelHidden
              icon={Search}
              placeholder="Date, album or file name"
              value={typedText}
              autoFocus={shouldFocus}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
              onChangeText={setTypedText}
              trailing={
                typedText !== '' && (
                  <IconButton
                    icon={CircleX}
                    label="Clear search"
                    color="textSecondary"
                    onPress={() => replaceText('')}
                  />
                )
              }
            />
          </View>
        </View>
      </SelectionHeader>
      <SearchFilters filters={filters} onChange={changeFilters} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {text === '' && filters.length === 0 ? (
          <SearchSuggestions onChooseText={chooseSuggestion} />
        ) : (
          <SearchResults
            collection={collection}
            selection={selection}
            onClearFilters={() => changeFilters([])}
          />
        )}
      </KeyboardAvoidingView>
      <SelectionActions
        selection={selection}
        actionNames={['favourite', 'addToAlbum', 'share', 'save']}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.xs,
    paddingEnd: spacing.lg,
  },
});
