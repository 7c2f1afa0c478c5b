const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** Decimal units, as iOS and Android report storage. */
const BYTE_UNITS = [
  { name: 'TB', byteCount: 1e12 },
  { name: 'GB', byteCount: 1e9 },
  { name: 'MB', byteCount: 1e6 },
];
const KILOBYTE = { name: 'KB', byteCount: 1e3 };

type ByteUnit = typeof KILOBYTE;

/** "1,204" */
export function formatNumber(count: number): string {
  return integerFormat.format(count);
}

/** "1 item", "1,204 items" */
export function formatCount(count: number, singular = 'item', plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

function selectByteUnit(byteCount: number): ByteUnit {
  // 999.5 of a unit would round to "1,000", so it takes the next unit.
  return BYTE_UNITS.find((unit) => byteCount >= unit.byteCount * 0.9995) ?? KILOBYTE;
}

function formatInUnit(byteCount: number, unit: ByteUnit): string {
  const amount = byteCount / unit.byteCount;
  return (amount < 100 ? decimalFormat : integerFormat).format(amount);
}

/** "3.4 MB" */
export function formatBytes(byteCount: number): string {
  const unit = selectByteUnit(byteCount);
  return `${formatInUnit(byteCount, unit)} ${unit.name}`;
}

/** "14 MB" or "120 GB": two significant digits, for a size that is a guess. */
export function formatApproximateBytes(byteCount: number): string {
  return formatBytes(Number(byteCount.toPrecision(2)));
}

/** "1.2 of 3.4 MB" */
export function formatByteProgress(doneByteCount: number, totalByteCount: number): string {
  return `${formatInUnit(doneByteCount, selectByteUnit(totalByteCount))} of ${formatBytes(totalByteCount)}`;
}
