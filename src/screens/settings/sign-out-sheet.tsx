import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { App } from '../../domain/create-app';
import { formatCount } from '../../ui/format/numbers';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { useApp } from '../shell/use-app';
import { LIVE_QUERY_KEY } from '../shell/use-live-query';
import { useRunAction } from '../shell/use-run-action';

type UnsavedWork = Awaited<ReturnType<App['countUnsavedWork']>>;

interface SignOutSheetProps {
  /** Null while the sheet is closed. */
  unsavedWork: UnsavedWork | null;
  onClose: () => void;
}

/** `open` counts the unsaved work first, so that the sheet never appears without its warning. */
export function useSignOutPrompt(): { open: () => void; sheetProps: SignOutSheetProps } {
  const app = useApp();
  const runAction = useRunAction();
  const [unsavedWork, setUnsavedWork] = useState<UnsavedWork | null>(null);
  return {
    open: () => runAction(async () => setUnsavedWork(await app.countUnsavedWork())),
    sheetProps: { unsavedWork, onClose: () => setUnsavedWork(null) },
  };
}

function describeConsequences({ queuedItemCount, editCount }: UnsavedWork): string {
  const paragraphs = ['Your photos stay on this phone and your backups stay on GitHub.'];
  if (queuedItemCount > 0) {
    paragraphs.push(`${formatCount(queuedItemCount)} still waiting won't be backed up.`);
  }
  if (editCount > 0) {
    paragraphs.push(`${formatCount(editCount, 'change')} not yet synced will be lost.`);
  }
  return paragraphs.join('\n\n');
}

export function SignOutSheet({ unsavedWork, onClose }: SignOutSheetProps): ReactElement {
  const app = useApp();
  const queryClient = useQueryClient();
  const runAction = useRunAction();

  async function signOut(): Promise<void> {
    await app.signOut();
    queryClient.removeQueries({ queryKey: LIVE_QUERY_KEY });
  }

  return (
    <ConfirmationSheet
      isOpen={unsavedWork !== null}
      onClose={onClose}
      title="Sign out?"
      message={unsavedWork ? describeConsequences(unsavedWork) : ''}
      confirmLabel="Sign out"
      isDestructive
      onConfirm={() => runAction(signOut)}
    />
  );
}
