import { BottomSheet } from '@expo/ui/community/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { AppText } from '../app-text';
import { createThemedStyles } from '../theme/create-themed-styles';
import { spacing } from '../theme/tokens';

const MAX_HEIGHT_FRACTION = 0.75;

type CloseSheet = (afterClose?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

export interface SheetProps {
  isOpen: boolean;
  /** Called when the sheet has left the screen, for any reason. It must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  /** Mounted only while the sheet is on screen. They supply their own side padding. */
  children: ReactNode;
}

/**
 * The platform's modal sheet, as tall as its content, which scrolls. The platform moves it above
 * the keyboard, applies the bottom inset, and closes it on Android's Back.
 */
export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactElement | null {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const afterCloseRef = useRef<() => void>(undefined);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  function closeSheet(afterClose?: () => void): void {
    afterCloseRef.current = afterClose;
    sheetRef.current?.close();
  }

  function finishClosing(): void {
    const afterClose = afterCloseRef.current;
    afterCloseRef.current = undefined;
    setIsMounted(false);
    onClose();
    afterClose?.();
  }

  if (!isMounted) {
    return null;
  }
  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      backgroundStyle={styles.background}
      onClose={finishClosing}
    >
      <ScrollView
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
      >
        {title !== undefined && (
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
        )}
        <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
      </ScrollView>
    </BottomSheet>
  );
}

/**
 * Returns a function that closes the enclosing sheet and then calls `afterClose`. Navigate or open
 * another sheet only from `afterClose`: iOS refuses to present while a sheet is being dismissed.
 */
export function useCloseSheet(): CloseSheet {
  const closeSheet = use(CloseSheetContext);
  if (!closeSheet) {
    throw new Error('useCloseSheet was called outside a Sheet.');
  }
  return closeSheet;
}

const useStyles = createThemedStyles((colors) => ({
  background: { paddingHorizontal: 0, backgroundColor: colors.surface },
  content: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
