import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { LibraryItem } from '../../domain/library/library-item';
import { AppPressable } from '../../ui/app-pressable';
import { SELECTED_TILE_SCALE } from '../../ui/media/media-tokens';
import { SelectionCheckbox } from '../../ui/media/selection-checkbox';
import { durationsMs, radii } from '../../ui/theme/tokens';
import { useApp } from '../shell/use-app';
import { describeItem } from './describe-item';
import { ItemThumbnail } from './item-thumbnail';
import type { Selection } from './selection';
import { TileOverlays } from './tile-overlays';
import { useIsSelecting } from './use-selection';

export const LONG_PRESS_DELAY_MS = 300;

const SELECT_ACTIONS = [{ name: 'select', label: 'Select' }];

interface MediaTileProps {
  item: LibraryItem;
  size: number;
  selection: Selection;
  shouldShowBackupState: boolean;
  /** Shows the tile as checked and disabled. */
  isLocked: boolean;
  /** Not called during a selection. */
  onPress: (item: LibraryItem) => void;
}

export const MediaTile = memo(function MediaTile({
  item,
  size,
  selection,
  shouldShowBackupState,
  isLocked,
  onPress,
}: MediaTileProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isSelecting = useIsSelecting(selection);
  const isSelected = useStore(selection.state, (state) => state.itemIds.has(item.id));
  const isUploading = useStore(
    useApp().backup.activity,
    (activity) => item.assetId !== null && activity.uploadProgress.has(item.assetId),
  );
  const isChecked = isSelected || isLocked;
  const isSelectable = selection.mode !== 'never';
  const backupState = isUploading ? 'uploading' : item.backupState;

  return (
    <AppPressable
      aria-label={describeItem(item, shouldShowBackupState ? backupState : null)}
      aria-selected={isSelecting ? isChecked : undefined}
      accessibilityActions={isSelectable && !isSelecting ? SELECT_ACTIONS : undefined}
      onAccessibilityAction={() => selection.addItems([item.id])}
      disabled={isLocked}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={isSelectable ? () => selection.addItems([item.id]) : undefined}
      onPress={() => (isSelecting ? selection.toggleItem(item.id) : onPress(item))}
      style={{ width: size, height: size }}
    >
      <Animated.View
        style={[
          styles.picture,
          isChecked && styles.checkedPicture,
          {
            transitionProperty: ['transform', 'borderRadius'],
            transitionDuration: isMotionReduced ? 0 : durationsMs.medium,
            transitionTimingFunction: 'ease-out',
          },
        ]}
      >
        <ItemThumbnail item={item} style={StyleSheet.absoluteFill} />
        <TileOverlays
          item={item}
          tileSize={size}
          shouldShowBackupState={shouldShowBackupState && !isSelecting}
        />
      </Animated.View>
      {isSelecting && <SelectionCheckbox isChecked={isChecked} isDisabled={isLocked} />}
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden', borderRadius: 0, transform: [{ scale: 1 }] },
  checkedPicture: { borderRadius: radii.md, transform: [{ scale: SELECTED_TILE_SCALE }] },
});
