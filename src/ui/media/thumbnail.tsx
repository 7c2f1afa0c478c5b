import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MediaSource } from '../../domain/library/media-sources';
import { Icon } from '../icon';
import { createThemedStyles } from '../theme/create-themed-styles';
import { durationsMs, radii, sizes, spacing } from '../theme/tokens';

const FADE = { duration: durationsMs.short, skipOnCacheHit: 'all' } as const;

const PROBLEM_ICONS = { empty: Images, unavailable: ImageOff, unreachable: CloudOff };

interface ThumbnailProps {
  source?: MediaSource | null;
  /** Drawn until `source` has loaded. */
  thumbhash?: string | null;
  /** Identifies the picture, so that a recycled view never shows the previous one. */
  recyclingKey?: string;
  /** Why there is no `source`. */
  problem?: keyof typeof PROBLEM_ICONS | null;
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A decorative picture, cropped to the size in `style`. */
export function Thumbnail({
  source,
  thumbhash,
  recyclingKey,
  problem,
  onError,
  style,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const hasPicture = Boolean(source ?? thumbhash);
  return (
    <View style={[styles.frame, style]}>
      {hasPicture && (
        <Image
          testID="thumbnail"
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
      {problem && (
        <View testID={`thumbnail-${problem}`} style={hasPicture && styles.iconDisc}>
          <Icon
            icon={PROBLEM_ICONS[problem]}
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
