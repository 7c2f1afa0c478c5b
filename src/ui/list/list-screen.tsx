import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader } from '../back-header';
import { Screen } from '../screen';
import { createThemedStyles } from '../theme/create-themed-styles';
import { radii, sizes, spacing } from '../theme/tokens';
import { ListSectionTitle, ListSeparator } from './list-section';

interface ListScreenProps<Row> {
  title: string;
  /** Shown above the rows, and hidden when there are none. */
  rowsTitle?: string;
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  onEndReached?: () => void;
  /** Cards that scroll with the rows, above them. */
  children?: ReactNode;
}

/** A screen that ends in one section of any length, of which only the visible rows are mounted. */
export function ListScreen<Row>({
  title,
  rowsTitle,
  rows,
  getRowKey,
  renderRow,
  onEndReached,
  children,
}: ListScreenProps<Row>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen isGrouped>
      <BackHeader title={title} />
      <FlatList
        data={rows}
        keyExtractor={getRowKey}
        onEndReached={onEndReached}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        ListHeaderComponent={
          <View style={[styles.column, Boolean(children) && styles.header]}>
            {children}
            {rowsTitle !== undefined && rows.length > 0 && <ListSectionTitle title={rowsTitle} />}
          </View>
        }
        renderItem={({ item, index }) => (
          <View style={styles.column}>
            <View
              style={[
                styles.row,
                index === 0 && styles.firstRow,
                index === rows.length - 1 && styles.lastRow,
              ]}
            >
              {index > 0 && <ListSeparator />}
              {renderRow(item)}
            </View>
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  header: { gap: spacing.xl, paddingVertical: spacing.sm },
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
}));
