/** Every origin that the client contacts. An origin has no trailing slash. */
export interface GitHubHosts {
  /** Serves the OAuth endpoints and git smart HTTP. */
  webOrigin: string;
  apiOrigin: string;
  uploadOrigin: string;
  /** The targets of signed download URLs. They never receive the access token. */
  downloadOrigins: string[];
}

export const GITHUB_HOSTS: GitHubHosts = {
  webOrigin: 'https://github.com',
  apiOrigin: 'https://api.github.com',
  uploadOrigin: 'https://uploads.github.com',
  downloadOrigins: [
    'https://raw.githubusercontent.com',
    'https://release-assets.githubusercontent.com',
    'https://objects.githubusercontent.com',
  ],
};
