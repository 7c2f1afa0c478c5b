import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Collection } from '../../domain/library/collection';
import { BackHeader } from '../../ui/back-header';
import { Button } from '../../ui/button';
import { formatNumber } from '../../ui/format/numbers';
import { useAndroidBack } from '../../ui/use-android-back';
import { useAnnouncement } from '../../ui/use-announcement';
import { useLibrary } from '../shell/use-library';
import { useRunAction } from '../shell/use-run-action';
import type { Selection } from './selection';
import { useIsSelecting, useSelectedCount } from './use-selection';

interface SelectionHeaderProps {
  selection: Selection;
  /** Adds a button that selects this whole collection. */
  wholeCollection?: Collection;
  /** The screen's header outside a selection. */
  children: ReactNode;
}

export function SelectionHeader({
  selection,
  wholeCollection,
  children,
}: SelectionHeaderProps): ReactElement {
  const { browser } = useLibrary();
  const runAction = useRunAction();
  const isSelecting = useIsSelecting(selection);
  const selectedCount = useSelectedCount(selection);
  const [headerHeight, setHeaderHeight] = useState(0);
  const title = selectedCount === 0 ? 'Select items' : `${formatNumber(selectedCount)} selected`;
  useAndroidBack(useIsFocused() && isSelecting, () => selection.clear());
  useAnnouncement(isSelecting ? title : null);

  if (!isSelecting) {
    return (
      <View key="screen" onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {children}
      </View>
    );
  }
  // A shorter header would move the grid under the finger that started the selection.
  return (
    <View key="selection" style={{ minHeight: headerHeight }}>
      <BackHeader
        title={title}
        leadingButton={{ icon: X, label: 'Cancel selection', onPress: () => selection.clear() }}
      >
        {wholeCollection && (
          <Button
            label="Select all"
            variant="text"
            isCompact
            onPress={() =>
              runAction(async () =>
                selection.replaceItems(await browser.listItemIds(wholeCollection)),
              )
            }
          />
        )}
      </BackHeader>
    </View>
  );
}
