import { useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../shell/use-app';
import { Selection, type SelectionMode } from './selection';

/** Creates a selection. The caller does not render again when it changes. */
export function useSelection(mode: SelectionMode = 'onDemand'): Selection {
  const { systemUi } = useApp().services;
  const [selection] = useState(() => new Selection(mode, systemUi));
  return selection;
}

export function useIsSelecting(selection: Selection): boolean {
  return useStore(selection.state, (state) => state.isActive);
}

export function useSelectedCount(selection: Selection): number {
  return useStore(selection.state, (state) => state.itemIds.size);
}
