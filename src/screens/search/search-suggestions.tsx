import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../ui/app-text';
import { Chip } from '../../ui/chip';
import { DelayedSpinner } from '../../ui/delayed-spinner';
import { EmptyState } from '../../ui/empty-state';
import { formatMonth } from '../../ui/format/dates';
import { formatCount } from '../../ui/format/numbers';
import { NavigationRow } from '../../ui/list/rows';
import { LoadErrorState } from '../../ui/load-error-state';
import { radii, sizes, spacing } from '../../ui/theme/tokens';
import { openAlbum } from '../albums/album-routes';
import { CardRow } from '../media-grid/card-row';
import { ItemThumbnail } from '../media-grid/item-thumbnail';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';
import { queryDateSuggestions } from './query-date-suggestions';

const MAX_ALBUM_COUNT = 5;

/** What the library has to find, before anything is typed. */
export function SearchSuggestions({
  onChooseText,
}: {
  onChooseText: (text: string) => void;
}): ReactElement {
  const { browser } = useLibrary();
  const insets = useSafeAreaInsets();
  const datesQuery = useLiveQuery(queryDateSuggestions(browser));
  const albums = useLiveQuery(browser.queryAlbums()).data?.slice(0, MAX_ALBUM_COUNT) ?? [];

  if (datesQuery.isLoadingError) {
    return <LoadErrorState title="Couldn't load suggestions" onRetry={datesQuery.refetch} />;
  }
  if (!datesQuery.data) return <DelayedSpinner shouldFill />;
  const { recentMonths, years } = datesQuery.data;
  if (years.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="Nothing to search yet"
        message="Photos on this phone and in your backup can be found here."
      />
    );
  }

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <Section title="Recent months">
        <CardRow
          cards={recentMonths.map(({ month, itemCount, cover }) => ({
            title: formatMonth(month),
            caption: formatCount(itemCount),
            cover,
            onPress: () => onChooseText(formatMonth(month)),
          }))}
        />
      </Section>
      <Section title="Years">
        <View style={styles.years}>
          {years.map((year) => (
            <Chip key={year} label={year} onPress={() => onChooseText(year)} />
          ))}
        </View>
      </Section>
      {albums.length > 0 && (
        <Section title="Albums">
          {albums.map((album) => (
            <NavigationRow
              key={album.id}
              title={album.name}
              subtitle={formatCount(album.itemCount)}
              leading={<ItemThumbnail item={album.cover} style={styles.albumCover} />}
              onPress={() => openAlbum(album.id)}
            />
          ))}
        </Section>
      )}
    </ScrollView>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <AppText variant="label" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.md },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  years: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  albumCover: { width: sizes.rowThumbnail, height: sizes.rowThumbnail, borderRadius: radii.sm },
});
