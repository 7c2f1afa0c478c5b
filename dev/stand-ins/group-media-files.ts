import { posix } from 'node:path';

import type { MediaKind } from '../../src/domain/ports/media-library';

/** The files of one asset. Paths are relative to the library and use `/`. */
export interface AssetFiles {
  originalPath: string;
  kind: MediaKind;
  editPath: string | null;
  pairedVideoPath: string | null;
  posterPath: string | null;
}

const PHOTO_PATTERN =
  /\.(jpe?g|png|gif|webp|hei[cf]|avif|bmp|tiff?|dng|cr[23]|nef|arw|raf|orf|rw2|pef|srw)$/i;
const VIDEO_PATTERN = /\.(mov|mp4|m4v|3gp|3g2|webm|mkv|avi|mts|mpe?g)$/i;
const POSTER_SUFFIX = '.poster.jpg';
const EDIT_PATTERN = /(^|\/)img_e(\d+)$/;

function getStem(path: string): string {
  return path.slice(0, path.length - posix.extname(path).length).toLowerCase();
}

function indexByStem(paths: string[]): Map<string, string> {
  return new Map(paths.map((path) => [getStem(path), path]));
}

/** Removes from `paths` and returns the first path whose stem is `stem`. */
function takePath(paths: Map<string, string>, stem: string): string | null {
  const path = paths.get(stem) ?? null;
  paths.delete(stem);
  return path;
}

function groupEdits(paths: string[]): { path: string; editPath: string | null }[] {
  const editPaths = indexByStem(paths.filter((path) => EDIT_PATTERN.test(getStem(path))));
  const groups = paths.map((path) => {
    const editStem = getStem(path).replace(/(^|\/)img_(\d+)$/, '$1img_e$2');
    return { path, editPath: editStem === getStem(path) ? null : takePath(editPaths, editStem) };
  });
  const groupedPaths = new Set(groups.map(({ editPath }) => editPath));
  return groups.filter(({ path }) => !groupedPaths.has(path));
}

/**
 * Applies the library's naming conventions, ignoring case. Each media file is in one asset.
 * - `NAME.mov` beside a still named `NAME` is that Live Photo's motion.
 * - `IMG_E1234` beside `IMG_1234` is its edit, as in an export from an iPhone.
 * - `NAME.poster.jpg` beside a video named `NAME` is its still frame.
 */
export function groupMediaFiles(paths: string[]): AssetFiles[] {
  const isPoster = (path: string): boolean => path.toLowerCase().endsWith(POSTER_SUFFIX);
  const posterPaths = indexByStem(paths.filter(isPoster));
  const movPaths = indexByStem(paths.filter((path) => /\.mov$/i.test(path)));
  const photoPaths = paths.filter((path) => PHOTO_PATTERN.test(path) && !isPoster(path));
  const photos = groupEdits(photoPaths).map(({ path, editPath }): AssetFiles => {
    const pairedVideoPath = takePath(movPaths, getStem(path));
    return { originalPath: path, kind: 'photo', editPath, pairedVideoPath, posterPath: null };
  });

  const pairedPaths = new Set(photos.map(({ pairedVideoPath }) => pairedVideoPath));
  const videoPaths = paths.filter((path) => VIDEO_PATTERN.test(path) && !pairedPaths.has(path));
  const videos = groupEdits(videoPaths).map(({ path, editPath }): AssetFiles => {
    const posterPath = posterPaths.get(`${getStem(path)}.poster`) ?? null;
    return { originalPath: path, kind: 'video', editPath, pairedVideoPath: null, posterPath };
  });
  return [...photos, ...videos];
}
