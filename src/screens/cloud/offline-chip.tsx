import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Chip } from '../../ui/chip';
import { useIsOffline } from './use-is-offline';

export function OfflineChip(): ReactElement | null {
  return useIsOffline() ? <Chip icon={WifiOff} label="Offline" /> : null;
}
