import * as v from 'valibot';

import type { Repository } from '../../domain/ports/code-host';
import type { Release, ReleaseAsset } from '../../domain/ports/repository-client';
import { OBJECT_ID_PATTERN } from '../git/git-object';
import { DIRECTORY_MODE, type TreeEntry } from '../git/tree';

const SHA256_DIGEST_PREFIX = 'sha256:';

const idSchema = v.pipe(v.number(), v.safeInteger());
const nameSchema = v.pipe(v.string(), v.nonEmpty());
const objectIdSchema = v.pipe(v.string(), v.regex(OBJECT_ID_PATTERN));

export const userSchema = v.object({ id: idSchema, login: nameSchema });

export const repositorySchema = v.pipe(
  v.object({
    id: idSchema,
    owner: userSchema,
    name: nameSchema,
    default_branch: nameSchema,
    private: v.boolean(),
    archived: v.boolean(),
    html_url: v.string(),
  }),
  v.transform((repository): Repository => ({
    id: repository.id,
    owner: repository.owner,
    name: repository.name,
    defaultBranch: repository.default_branch,
    isPrivate: repository.private,
    isArchived: repository.archived,
    webUrl: repository.html_url,
  })),
);

const treeEntrySchema = v.pipe(
  v.object({ path: nameSchema, mode: v.pipe(v.string(), v.octal()), sha: objectIdSchema }),
  v.transform((entry): TreeEntry => ({
    name: entry.path,
    // The API pads the mode to six digits, which `git fsck` rejects in a tree object.
    mode: entry.mode === `0${DIRECTORY_MODE}` ? DIRECTORY_MODE : entry.mode,
    objectId: entry.sha,
  })),
);

export const treeSchema = v.object({ tree: v.array(treeEntrySchema), truncated: v.boolean() });

export const commitListSchema = v.array(v.object({ sha: objectIdSchema }));

/** A directory has no `download_url`. */
export const contentSchema = v.object({ download_url: v.nullish(v.string(), null) });

export const releaseSchema = v.pipe(
  v.object({ id: idSchema, tag_name: v.string(), immutable: v.optional(v.boolean(), false) }),
  v.transform((release): Release => ({
    id: release.id,
    tag: release.tag_name,
    isImmutable: release.immutable,
  })),
);

export const releaseAssetSchema = v.pipe(
  v.object({
    id: idSchema,
    name: v.string(),
    size: v.number(),
    digest: v.nullish(v.string()),
    // An interrupted upload has the state `starter`, which the documented enum lacks.
    state: v.string(),
  }),
  v.transform((asset): ReleaseAsset => ({
    id: asset.id,
    name: asset.name,
    byteCount: asset.size,
    sha256: asset.digest?.startsWith(SHA256_DIGEST_PREFIX)
      ? asset.digest.slice(SHA256_DIGEST_PREFIX.length)
      : null,
    isComplete: asset.state === 'uploaded',
  })),
);
