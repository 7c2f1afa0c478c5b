import type { MediaPermission } from './ports/media-library';

/** Whether the app may read the phone library, or part of it, and save assets to it. */
export function hasLibraryAccess(permission: MediaPermission): boolean {
  return permission === 'granted' || permission === 'limited';
}
