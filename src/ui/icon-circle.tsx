import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { TONE_COLORS, type Tone } from './theme/colors';
import { useTheme } from './theme/theme';
import { radii, sizes } from './theme/tokens';

interface IconCircleProps {
  icon: LucideIcon;
  tone: Tone;
  isLarge?: boolean;
}

export function IconCircle({ icon, tone, isLarge = false }: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  const diameter = isLarge ? sizes.iconCircleLarge : sizes.iconCircle;
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[container] },
      ]}
    >
      <Icon icon={icon} color={content} size={isLarge ? sizes.iconLarge : sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
