import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ItemBackupState } from '../../domain/library/library-item';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { useTheme } from '../theme/theme';
import { MediaBadge } from './media-badge';
import { mediaSizes } from './media-tokens';

const STATE_ICONS = { none: CloudOff, queued: Clock, done: Check };

const RING_CENTER = mediaSizes.badge / 2;
const RING_RADIUS = RING_CENTER - mediaSizes.ringStroke / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface BackupBadgeProps {
  backupState: ItemBackupState;
  /** From 0 to 1 while the item uploads, else undefined. */
  uploadProgress: number | undefined;
}

export function BackupBadge({ backupState, uploadProgress }: BackupBadgeProps): ReactElement {
  if (uploadProgress !== undefined) {
    return (
      <MediaBadge>
        <ProgressRing fraction={uploadProgress} />
        <Icon icon={ArrowUp} color="onMedia" size={mediaSizes.badgeGlyphSmall} />
      </MediaBadge>
    );
  }
  if (backupState === 'failed') {
    return (
      <MediaBadge isError>
        <AppText variant="badge" color="onMedia" allowFontScaling={false}>
          !
        </AppText>
      </MediaBadge>
    );
  }
  return (
    <MediaBadge>
      <Icon icon={STATE_ICONS[backupState]} color="onMedia" size={mediaSizes.badgeGlyph} />
    </MediaBadge>
  );
}

function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const circle = {
    cx: RING_CENTER,
    cy: RING_CENTER,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: mediaSizes.ringStroke,
  };
  return (
    <Svg width={mediaSizes.badge} height={mediaSizes.badge} style={styles.ring}>
      <Circle {...circle} stroke={colors.onMediaMuted} />
      <Circle
        {...circle}
        stroke={colors.onMedia}
        strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
