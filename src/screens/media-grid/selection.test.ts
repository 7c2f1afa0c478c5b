import type { HapticEffect } from '../../domain/ports/system-ui';
import { Selection, type SelectionMode } from './selection';

function createSelection(mode: SelectionMode, haptics: HapticEffect[] = []): Selection {
  return new Selection(mode, { playHaptic: (effect) => void haptics.push(effect) });
}

test.each([
  ['onDemand', false],
  ['always', true],
] as const)('in the mode %s, deselecting the last item sets isActive to %s', (mode, isActive) => {
  const selection = createSelection(mode);
  selection.toggleItem('cloud:a');

  selection.toggleItem('cloud:a');

  expect(selection.state.getState().isActive).toBe(isActive);
});

test('selects nothing in the mode never', () => {
  const selection = createSelection('never');

  selection.addItems(['cloud:a']);

  expect(selection.getItemIds()).toEqual([]);
});

test('plays an impact on entering selection and a tick for each later change', () => {
  const haptics: HapticEffect[] = [];
  const selection = createSelection('onDemand', haptics);

  selection.addItems(['cloud:a']);
  selection.addItems(['cloud:a']);
  selection.addItems(['cloud:b']);

  expect(haptics).toEqual(['mediumImpact', 'selection']);
});
