import type { BottomSheetProps } from '@expo/ui/community/bottom-sheet';
import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

/** The native sheet reports its dismissal from native code, which does not run under Jest. */
export function BottomSheet({ ref, onClose, children }: BottomSheetProps): ReactElement {
  useImperativeHandle(ref, () => ({ close: () => onClose?.() }) as never, [onClose]);
  return <View testID="sheet">{children}</View>;
}
