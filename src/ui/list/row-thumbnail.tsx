import { Image } from 'expo-image';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MediaSource } from '../../domain/library/media-sources';
import { Icon } from '../icon';
import { createThemedStyles } from '../theme/create-themed-styles';
import { radii, sizes } from '../theme/tokens';

/** Shows a placeholder glyph until `source` loads, and when there is none. */
export function RowThumbnail({ source }: { source: MediaSource | null }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.thumbnail}>
      <Icon icon={Images} color="outline" />
      {source !== null && (
        <Image
          source={source}
          recyclingKey={String(source)}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: sizes.rowThumbnail,
    height: sizes.rowThumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
