import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WELCOME_PHOTOS } from '../../demo/welcome-photos';
import { splitIntoChunks } from '../../domain/split-into-chunks';
import { Icon } from '../../ui/icon';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { radii, sizes, spacing } from '../../ui/theme/tokens';

const COLUMN_COUNT = 3;
/** The height of the title, the pitch and the footer at a font scale of 1. */
const TEXT_AND_FOOTER_HEIGHT = 360;

/** Shows as many rows as leave room for the rest of the screen, and at least one. */
export function WelcomePhotoGrid(): ReactElement {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const rowHeight =
    (Math.min(width, sizes.maxFormWidth) - 2 * spacing.xl + spacing.sm) / COLUMN_COUNT;
  const availableHeight = height - insets.top - insets.bottom - TEXT_AND_FOOTER_HEIGHT * fontScale;
  const rowCount = Math.max(1, Math.floor(availableHeight / rowHeight));
  const rows = splitIntoChunks(WELCOME_PHOTOS, COLUMN_COUNT).slice(0, rowCount);

  return (
    <View aria-hidden style={styles.grid}>
      {rows.map((photos, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {photos.map((photo, columnIndex) => (
            <View key={columnIndex} style={styles.tile}>
              <Image
                source={photo}
                accessibilityIgnoresInvertColors
                style={StyleSheet.absoluteFill}
              />
              <View style={styles.badge}>
                <Icon icon={Check} color="onMedia" size={sizes.iconSmall - spacing.xxs} />
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: spacing.sm, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  badge: {
    position: 'absolute',
    end: spacing.sm,
    bottom: spacing.sm,
    width: sizes.iconMedium,
    height: sizes.iconMedium,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
  },
}));
