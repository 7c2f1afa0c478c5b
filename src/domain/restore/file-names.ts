import { strToU8 } from 'fflate';
import sanitizeFileName from 'sanitize-filename';

import type { ManifestEntry, Resource, StoredFile } from '../cloud-library/manifest-entry';

/** Leaves room, within the usual limit of 255 bytes, for a duplicate's suffix and an extension. */
const MAX_BASE_NAME_BYTE_COUNT = 220;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;
const JPEG_EXTENSION_PATTERN = /^\.jpe?g$/i;
const LEADING_DOTS_OR_LONE_SURROGATE_PATTERN = /^\.+|[\ud800-\udfff]/gu;

interface FileNameParts {
  baseName: string;
  /** With its dot, or empty. */
  extension: string;
}

export function splitFileName(fileName: string): FileNameParts {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  return { baseName: fileName.slice(0, fileName.length - extension.length), extension };
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  const characters = [...text].slice(0, maxByteCount);
  while (strToU8(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** One visible path component that every common file system accepts. */
export function toSafeFileName({ baseName, extension }: FileNameParts): string {
  const visibleName = baseName.replace(LEADING_DOTS_OR_LONE_SURROGATE_PATTERN, '_') || '_';
  const fileName = truncateToByteCount(visibleName, MAX_BASE_NAME_BYTE_COUNT) + extension;
  // The library erases a reserved name, such as CON.jpg, together with its extension.
  const isReserved = sanitizeFileName(fileName) === '';
  return sanitizeFileName(isReserved ? `_${fileName}` : fileName, { replacement: '_' });
}

/** The extension, with its dot, that matches the stored bytes as far as the record tells. */
export function getStoredExtension(entry: ManifestEntry, file: StoredFile | Resource): string {
  if (file.storedHash !== file.hash) return '.jpg';
  const isVideo = entry.kind === 'video' || ('role' in file && file.role === 'pairedVideo');
  const extension =
    splitFileName(file.path ?? '').extension || splitFileName(file.fileName).extension;
  return extension.toLowerCase() || (isVideo ? '.mp4' : '.jpg');
}

/**
 * The safe form of the name that `file` had on the phone. The extension changes only when the name
 * has none, or when a preset re-encoded another format as JPEG.
 */
export function getRestoredFileName(entry: ManifestEntry, file: StoredFile): string {
  const { baseName, extension } = splitFileName(file.fileName);
  const isExtensionValid =
    file.storedHash === file.hash ? extension !== '' : JPEG_EXTENSION_PATTERN.test(extension);
  return toSafeFileName({
    baseName: baseName || file.hash,
    extension: isExtensionValid ? extension : getStoredExtension(entry, file),
  });
}
