import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { formatByteProgress } from '../../ui/format/numbers';
import { ProgressBar } from '../../ui/progress-bar';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { durationsMs, radii, sizes, spacing } from '../../ui/theme/tokens';
import { useOverlayBottom } from '../../ui/toast/bottom-bar-height';

export interface ShareProgressProps {
  transferredByteCount: number;
  totalByteCount: number | null;
  onCancel: () => void;
}

/** A card and not a `Sheet`, because iOS cannot present the share sheet over another one. */
export function ShareProgress({
  transferredByteCount,
  totalByteCount,
  onCancel,
}: ShareProgressProps): ReactElement {
  const styles = useStyles();
  const bottom = useOverlayBottom();
  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View
        entering={FadeIn.delay(durationsMs.loadingDelay).duration(durationsMs.medium)}
        style={styles.card}
      >
        <View style={styles.status}>
          <View>
            <AppText variant="label">Getting ready to share</AppText>
            {totalByteCount !== null && (
              <AppText variant="caption" color="textSecondary" isTabular>
                {formatByteProgress(transferredByteCount, totalByteCount)}
              </AppText>
            )}
          </View>
          <ProgressBar
            fraction={totalByteCount ? transferredByteCount / totalByteCount : 0}
            accessibilityLabel="Download"
            isThin
          />
        </View>
        <Button
          label="Cancel"
          accessibilityLabel="Cancel sharing"
          variant="text"
          isCompact
          onPress={onCancel}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  status: { flex: 1, gap: spacing.sm, padding: spacing.lg },
}));
