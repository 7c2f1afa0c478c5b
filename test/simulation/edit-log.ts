import type { TrackedAsset } from './phone-library';

export interface LoggedEdit {
  deviceName: string;
  /** What the edit sets, such as `favourite:<hash>`. */
  key: string;
  value: unknown;
  /** False while the edit may have had no effect, as when the process ended during the call. */
  isCertain: boolean;
  /** The tile that the user acted on. */
  itemId?: string;
  /** For an edit that takes effect only when this asset is backed up. */
  awaitedAsset?: TrackedAsset;
  /** For a tile without a known record: the edit replaces only the edits of that tile. */
  isLimitedToTile?: boolean;
}

interface TrackedEdit extends LoggedEdit {
  isSent: boolean;
  /** The edits that the user's device had made or received by then. */
  earlierEdits: Set<TrackedEdit>;
}

/**
 * What the users did, and in which causal order. An edit replaces those that its device knew of.
 * Of two edits that were made without knowledge of each other, either may win.
 */
export class EditLog {
  private readonly edits: TrackedEdit[] = [];
  private readonly receivedEdits = new Map<string, TrackedEdit[]>();

  /** Returns the logged edit, whose `isCertain` the caller sets once the app has accepted it. */
  addEdit(edit: Omit<LoggedEdit, 'isCertain'>): LoggedEdit {
    // Until an asset is hashed, the app cannot tell that another tile shows the same photo.
    const ownEdits = this.edits.filter(
      ({ deviceName, awaitedAsset, itemId, isSent }) =>
        deviceName === edit.deviceName && (!awaitedAsset || isSent || itemId === edit.itemId),
    );
    const knownEdits = [...ownEdits, ...(this.receivedEdits.get(edit.deviceName) ?? [])];
    const earlierEdits = new Set(
      edit.isLimitedToTile ? ownEdits.filter(({ itemId }) => itemId === edit.itemId) : knownEdits,
    );
    // A waiting edit that is cancelled no longer replaces the edits before it.
    for (const other of earlierEdits) {
      if (edit.isLimitedToTile && other.key === edit.key) other.isCertain = false;
    }
    const trackedEdit = { ...edit, isCertain: false, isSent: false, earlierEdits };
    this.edits.push(trackedEdit);
    return trackedEdit;
  }

  /** Call it while the device holds no edit that the repository lacks. */
  markEditsSent(deviceName: string): void {
    for (const edit of this.edits) edit.isSent ||= edit.deviceName === deviceName;
  }

  /** Call it as a sync starts, and call the result if that sync succeeds. */
  startSync(deviceName: string): () => void {
    const sentEdits = this.edits.filter(({ isSent }) => isSent);
    return () => this.receivedEdits.set(deviceName, sentEdits);
  }

  /** An edit that waits for an upload ends with its asset. */
  markAssetRemoved(asset: TrackedAsset): void {
    for (const edit of this.edits) {
      if (edit.awaitedAsset === asset && !edit.isSent) edit.isCertain = false;
    }
  }

  listKeys(): string[] {
    return [...new Set(this.edits.map(({ key }) => key))];
  }

  listValues(key: string): unknown[] {
    return this.edits.filter((edit) => edit.key === key).map(({ value }) => value);
  }

  /** The values of the edits to `key` that no later one replaced. */
  listAllowedValues(key: string, initialValue: unknown): unknown[] {
    const edits = this.edits.filter((edit) => edit.key === key);
    const certainEdits = edits.filter(({ isCertain }) => isCertain);
    const values = edits
      .filter((edit) => !certainEdits.some(({ earlierEdits }) => earlierEdits.has(edit)))
      .map(({ value }) => value);
    return certainEdits.length === 0 ? [initialValue, ...values] : values;
  }
}
