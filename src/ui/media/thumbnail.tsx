import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MediaSource } from '../../domain/library/media-sources';
import { Icon } from '../icon';
import { createThemedStyles } from '../theme/create-themed-styles';
import { durationsMs, radii, sizes, spacing } from '../theme/tokens';

const FADE = { duration: durationsMs.short, skipOnCacheHit: 'all' } as const;

interface ThumbnailProps {
  source?: MediaSource | null;
  /** Drawn until `source` has loaded. */
  thumbhash?: string | null;
  /** Identifies the picture, so that a recycled view never shows the previous one. */
  recyclingKey?: string;
  /** Explains why there is no `source`. */
  icon?: LucideIcon;
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A decorative picture, cropped to the size in `style`. */
export function Thumbnail({
  source,
  thumbhash,
  recyclingKey,
  icon,
  onError,
  style,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const hasPicture = Boolean(source ?? thumbhash);
  return (
    <View style={[styles.frame, style]}>
      {hasPicture && (
        <Image
          source={source}
          placeholder={thumbhash ? { thumbhash } : null}
          recyclingKey={recyclingKey}
          contentFit="cover"
          placeholderContentFit="cover"
          cachePolicy="memory"
          autoplay={false}
          transition={FADE}
          accessibilityIgnoresInvertColors
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {icon && (
        <View style={hasPicture && styles.iconDisc}>
          <Icon
            icon={icon}
            color={hasPicture ? 'onMedia' : 'textSecondary'}
            size={hasPicture ? sizes.iconMedium : sizes.icon}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  iconDisc: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.mediaScrim },
}));
