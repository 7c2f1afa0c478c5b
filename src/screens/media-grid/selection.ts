import { createStore } from 'zustand/vanilla';

import type { ItemId } from '../../domain/library/library-item';
import type { SystemUi } from '../../domain/ports/system-ui';

/** `onDemand` starts with a long press, and ends when the last item is deselected. */
export type SelectionMode = 'onDemand' | 'always' | 'never';

interface SelectionState {
  isActive: boolean;
  itemIds: ReadonlySet<ItemId>;
}

/** The selected items of one grid. Each tile subscribes to its own membership. */
export class Selection {
  readonly state;

  constructor(
    readonly mode: SelectionMode,
    private readonly systemUi: Pick<SystemUi, 'playHaptic'>,
  ) {
    this.state = createStore<SelectionState>(() => ({
      isActive: mode === 'always',
      itemIds: new Set(),
    }));
  }

  getItemIds(): ItemId[] {
    return [...this.state.getState().itemIds];
  }

  /** Enters selection with nothing selected. */
  start(): void {
    this.state.setState({ isActive: true });
  }

  clear(): void {
    this.state.setState(this.state.getInitialState());
  }

  addItems(itemIds: readonly ItemId[]): void {
    this.replaceItems([...this.getItemIds(), ...itemIds]);
  }

  removeItems(itemIds: readonly ItemId[]): void {
    const removedIds = new Set(itemIds);
    this.replaceItems(this.getItemIds().filter((itemId) => !removedIds.has(itemId)));
  }

  toggleItem(itemId: ItemId): void {
    if (this.state.getState().itemIds.has(itemId)) {
      this.removeItems([itemId]);
    } else {
      this.addItems([itemId]);
    }
  }

  replaceItems(itemIds: readonly ItemId[]): void {
    if (this.mode === 'never') return;
    const previous = this.state.getState();
    const nextIds = new Set(itemIds);
    if (nextIds.size !== previous.itemIds.size) {
      this.systemUi.playHaptic(previous.isActive ? 'selection' : 'mediumImpact');
    }
    this.state.setState({ itemIds: nextIds, isActive: nextIds.size > 0 || this.mode === 'always' });
  }
}
