import type { LibraryEditor } from '../../domain/cloud-library/library-editor';

export type RemainingCopies = Awaited<ReturnType<LibraryEditor['findRemainingCopies']>>;

/** The message of the confirmation for a permanent deletion. */
export function describeDeletion(
  itemCount: number,
  { isInHistory, isInArchive }: RemainingCopies,
): string {
  const subject = itemCount === 1 ? 'It leaves' : 'They leave';
  return [
    `${subject} your backup on every device, and you can't undo this. Nothing is deleted from your phone.`,
    isInHistory &&
      "A copy stays in your repository's history on GitHub, where anyone with access to the repository can still find it.",
    isInArchive && 'A copy stays on GitHub inside an archive that also holds other items.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
