/** A problem that the user can fix, which the message explains. */
export class ExportError extends Error {
  override readonly name = 'ExportError';
}
