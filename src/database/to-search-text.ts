/** Folds case and accents, so that "Zurich" finds "Zürich". Applied to names and to queries. */
export function toSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
