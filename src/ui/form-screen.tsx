import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './screen';
import { createThemedStyles } from './theme/create-themed-styles';
import { sizes, spacing } from './theme/tokens';
import { useIsLargeText } from './use-is-large-text';

const MIN_WINDOW_HEIGHT_FOR_FIXED_FOOTER = 520;

interface FormScreenProps {
  header?: ReactNode;
  /** Fixed to the bottom, or after the content where a fixed footer would cover most of it. */
  footer?: ReactNode;
  /** For a screen of `ListSection` cards, which also has narrower margins. */
  isGrouped?: boolean;
  /** The tab bar already covers the bottom inset. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** A scrolling column of limited width. */
export function FormScreen({
  header,
  footer,
  isGrouped = false,
  isAboveTabBar = false,
  children,
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isFooterFixed =
    Boolean(footer) && !isLargeText && height >= MIN_WINDOW_HEIGHT_FOR_FIXED_FOOTER;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const columnStyle = [styles.column, { paddingHorizontal: isGrouped ? spacing.lg : spacing.xl }];
  const footerView = (
    <View style={[columnStyle, styles.footer, { paddingBottom: bottomInset + spacing.lg }]}>
      {footer}
    </View>
  );
  return (
    <Screen isGrouped={isGrouped}>
      {header}
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        alwaysBounceVertical={isGrouped}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
      >
        <View style={[columnStyle, styles.content]}>{children}</View>
        {!isFooterFixed && footerView}
      </ScrollView>
      {isFooterFixed && <View style={isGrouped && styles.dividedFooter}>{footerView}</View>}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', maxWidth: sizes.maxFormWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.xl, paddingVertical: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  dividedFooter: {
    borderTopWidth: 1,
    borderTopColor: colors.surfaceMuted,
    backgroundColor: colors.background,
  },
}));
