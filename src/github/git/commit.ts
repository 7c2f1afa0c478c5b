import { strFromU8, strToU8 } from 'fflate';

import { createInvalidResponseError } from '../create-invalid-response-error';

export interface Commit {
  treeId: string;
  parentId: string | null;
  authorName: string;
  authorEmail: string;
  timeMs: number;
  message: string;
}

export function encodeCommit(commit: Commit): Uint8Array {
  // `git fsck` rejects a negative time and a NUL in the message.
  const timeSec = Math.max(0, Math.floor(commit.timeMs / 1000));
  const message = commit.message.replaceAll('\0', '').trimEnd();
  const signature = `${commit.authorName} <${commit.authorEmail}> ${timeSec} +0000`;
  const lines = [
    `tree ${commit.treeId}`,
    ...(commit.parentId === null ? [] : [`parent ${commit.parentId}`]),
    `author ${signature}`,
    `committer ${signature}`,
    '',
    message,
  ];
  return strToU8(`${lines.join('\n')}\n`);
}

export function decodeCommitTreeId(content: Uint8Array): string {
  const treeId = /^tree ([0-9a-f]{40})\n/.exec(strFromU8(content))?.[1];
  if (treeId === undefined) throw createInvalidResponseError('The commit has no tree header');
  return treeId;
}
