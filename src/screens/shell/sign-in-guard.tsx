import { router } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { useIsDemo } from './use-is-demo';

type SignInGuard = (action: () => void) => void;

const SignInGuardContext = createContext<SignInGuard | null>(null);

/** Wraps each screen of the stack, because iOS can present a sheet only from the top screen. */
export function SignInGuardProvider({ children }: { children: ReactNode }): ReactElement {
  const isDemo = useIsDemo();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const guard = useCallback<SignInGuard>(
    (action) => (isDemo ? setIsSheetOpen(true) : action()),
    [isDemo],
  );
  return (
    <SignInGuardContext value={guard}>
      {children}
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sign in to use this"
        message="The demo library is read-only."
        confirmLabel="Sign in"
        cancelLabel="Not now"
        onConfirm={() => router.push('/sign-in')}
      />
    </SignInGuardContext>
  );
}

/** Returns a function that runs `action`, or in the demo offers to sign in instead. */
export function useSignInGuard(): SignInGuard {
  const guard = use(SignInGuardContext);
  if (!guard) throw new Error('useSignInGuard was called outside SignInGuardProvider');
  return guard;
}
