import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { Action } from '../action';
import { BottomBarHeightProvider } from './bottom-bar-height';
import { Toast, type ToastContent } from './toast';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

type ShowToast = (message: string, action?: Action) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time; a new one replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);

  const showToast = useCallback<ShowToast>((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({
      message,
      action: action && {
        label: action.label,
        onPress: () => {
          setToast(null);
          action.onPress();
        },
      },
    });
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <BottomBarHeightProvider>
        {children}
        {toast && (
          <AboveModals>
            <Toast {...toast} />
          </AboveModals>
        )}
      </BottomBarHeightProvider>
    </ShowToastContext>
  );
}

/** iOS presents modal screens above the root view, where they would cover the toast. */
function AboveModals({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'ios') {
    return children;
  }
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) {
    throw new Error('useToast was called outside a ToastProvider.');
  }
  return showToast;
}
