import type { Clock } from '../domain/ports/clock';
import type { Cryptography } from '../domain/ports/cryptography';
import type { FileStore } from '../domain/ports/file-store';
import type { HttpTransport } from '../domain/ports/http-transport';
import type { GitHubHosts } from './github-hosts';

/** The ports that encoding and decoding git objects need. */
export interface LocalServices {
  fileStore: FileStore;
  cryptography: Cryptography;
  clock: Clock;
}

export interface GitHubServices extends LocalServices {
  hosts: GitHubHosts;
  httpTransport: HttpTransport;
}
