/** `root/YYYY/MM` for sequence number 1, then `root/YYYY/MM-2`, and so on. */
export function getMonthDirectory(root: string, month: string, sequenceNumber: number): string {
  const suffix = sequenceNumber === 1 ? '' : `-${sequenceNumber}`;
  return `${root}/${month.replace('-', '/')}${suffix}`;
}
