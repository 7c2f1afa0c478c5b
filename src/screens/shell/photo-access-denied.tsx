import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { useCommonActions } from './use-common-actions';

export function PhotoAccessDenied(): ReactElement {
  const { openAppSettings } = useCommonActions();
  return (
    <EmptyState
      icon={ImageOff}
      tone="warning"
      title="Photo access is off"
      message="Allow access in Settings to see and back up your photos."
      actions={[openAppSettings]}
    />
  );
}
