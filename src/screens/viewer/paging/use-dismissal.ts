import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { clamp } from '../../../ui/clamp';
import { viewerSizes } from '../viewer-tokens';

const FULL_PROGRESS_DISTANCE = 2.5 * viewerSizes.dismissDistance;

/** The drag that closes the Viewer. */
export interface Dismissal {
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  /** From 0 at rest to 1 when the backdrop has faded out. */
  progress: DerivedValue<number>;
}

export function useDismissal(): Dismissal {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const progress = useDerivedValue(() => clamp(offsetY.get() / FULL_PROGRESS_DISTANCE, 0, 1));
  return { offsetX, offsetY, progress };
}
