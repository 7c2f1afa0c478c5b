import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';
import { sizes } from './theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative glyph. The control around it supplies the accessibility label. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'textPrimary',
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />;
}
