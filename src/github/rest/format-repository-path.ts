export function formatRepositoryPath(ownerLogin: string, name: string): string {
  return `/repos/${encodeURIComponent(ownerLogin)}/${encodeURIComponent(name)}`;
}
