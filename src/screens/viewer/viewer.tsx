import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Collection } from '../../domain/library/collection';
import type { ItemId } from '../../domain/library/library-item';
import { IconButton } from '../../ui/icon-button';
import { navigateBack } from '../../ui/navigate-back';
import { MenuSheet } from '../../ui/sheet/menu-sheet';
import { ThemeProvider, useTheme } from '../../ui/theme/theme';
import { useReportBottomBarHeight } from '../../ui/toast/bottom-bar-height';
import { useItemActions } from '../item-actions/use-item-actions';
import { reportViewedItem } from '../media-grid/viewer-link';
import { ActionBar } from './controls/action-bar';
import { BottomBar } from './controls/bottom-bar';
import { ControlsLayer } from './controls/controls-layer';
import { InfoSheet } from './controls/info-sheet';
import { listViewerActions } from './controls/list-viewer-actions';
import { TopBar } from './controls/top-bar';
import { useControlsVisibility } from './controls/use-controls-visibility';
import { AreaBetweenBarsContext, type VerticalBounds } from './page/area-between-bars';
import { ViewerPage } from './page/viewer-page';
import type { Cursor } from './paging/cursor';
import { Pager } from './paging/pager';
import { useDismissal } from './paging/use-dismissal';
import { LiveButton } from './playback/live-button';
import { usePlayback } from './playback/use-playback';
import { VideoControls } from './playback/video-controls';
import { viewerSizes, type Size } from './viewer-tokens';

interface ViewerProps {
  collection: Collection;
  cursor: Cursor;
  onMove: (stepCount: number) => void;
}

export function Viewer({ collection, cursor, onMove }: ViewerProps): ReactElement {
  const { item } = cursor;
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: windowSize.width, height: windowSize.height });
  const [areaBetweenBars, setAreaBetweenBars] = useState<VerticalBounds | null>(null);
  useReportBottomBarHeight(
    areaBetweenBars ? windowSize.height - areaBetweenBars.top - areaBetweenBars.height : 0,
  );
  const [openSheet, setOpenSheet] = useState<'info' | 'menu' | null>(null);
  const [zoomedItemId, setZoomedItemId] = useState<ItemId | null>(null);
  const [isSkimming, setIsSkimming] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const playback = usePlayback(item, { isMuted, isSkimming });
  const { areControlsVisible, setControlsVisible, postponeHiding } =
    useControlsVisibility(playback);
  const itemActions = useItemActions();
  const dismissal = useDismissal();
  const { progress } = dismissal;
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  if (zoomedItemId !== null && zoomedItemId !== item.id) setZoomedItemId(null);

  useEffect(() => reportViewedItem(collection, item.id), [collection, item.id]);

  const showInfo = (): void => setOpenSheet('info');
  const closeSheet = (): void => setOpenSheet(null);
  const { barActions, menuActions } = listViewerActions(item, {
    collection,
    itemActions,
    onShowInfo: showInfo,
  });
  const isCompact = size.height < viewerSizes.minRegularHeight;
  const videoControls = item.kind === 'video' && (
    <VideoControls playback={playback} isMuted={isMuted} onMutedChange={setIsMuted} />
  );

  function applyZoom(itemId: ItemId, isZoomed: boolean): void {
    if (itemId !== item.id) return;
    setZoomedItemId(isZoomed ? itemId : null);
    setControlsVisible(!isZoomed);
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      onAccessibilityEscape={navigateBack}
      style={styles.viewer}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.mediaBackground },
          backdropStyle,
        ]}
      />
      <ThemeProvider colorScheme="dark">
        <AreaBetweenBarsContext value={areaBetweenBars}>
          <Pager
            cursor={cursor}
            size={size}
            dismissal={dismissal}
            isZoomed={zoomedItemId !== null}
            onMove={onMove}
            onDismiss={navigateBack}
            onSwipeUp={showInfo}
            renderPage={(pageItem, turnPage) => (
              <ViewerPage
                item={pageItem}
                size={size}
                playback={playback}
                isZoomed={pageItem.id === zoomedItemId}
                isSkimming={isSkimming}
                areControlsVisible={areControlsVisible}
                onZoomChange={(isZoomed) => applyZoom(pageItem.id, isZoomed)}
                onTap={() => setControlsVisible(!areControlsVisible)}
                onTurnPage={turnPage}
              />
            )}
          />
        </AreaBetweenBarsContext>
        <ControlsLayer
          isVisible={areControlsVisible}
          dismissal={dismissal}
          onTouch={postponeHiding}
          onAreaBetweenBarsChange={setAreaBetweenBars}
          top={
            <TopBar item={item} onBack={navigateBack}>
              {isCompact && <ActionBar actions={barActions} isCompact />}
              {menuActions.length > 0 && (
                <IconButton
                  icon={Ellipsis}
                  label="More"
                  color="onMedia"
                  onPress={() => setOpenSheet('menu')}
                />
              )}
            </TopBar>
          }
          accessory={item.isLivePhoto && <LiveButton playback={playback} />}
          bottom={
            isCompact ? (
              videoControls
            ) : (
              <>
                {videoControls}
                <BottomBar
                  actions={barActions}
                  cursor={cursor}
                  width={size.width}
                  isSkimming={isSkimming}
                  onSkimmingChange={setIsSkimming}
                  onMove={onMove}
                />
              </>
            )
          }
        />
      </ThemeProvider>
      <InfoSheet item={item} isOpen={openSheet === 'info'} onClose={closeSheet} />
      <MenuSheet actions={menuActions} isOpen={openSheet === 'menu'} onClose={closeSheet} />
      {itemActions.overlays}
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
