import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Action } from '../action';
import { ActionRow } from '../list/rows';
import { Sheet, useCloseSheet, type SheetProps } from './sheet';

export interface MenuAction extends Action {
  icon: LucideIcon;
  isDestructive?: boolean;
}

interface MenuSheetProps extends Omit<SheetProps, 'children'> {
  /** An action runs after the sheet has closed, so it may open another sheet. */
  actions: MenuAction[];
}

export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {actions.map((action) => (
        <MenuRow key={action.label} {...action} />
      ))}
    </Sheet>
  );
}

function MenuRow({ icon, label, onPress, isDestructive }: MenuAction): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <ActionRow
      icon={icon}
      title={label}
      color={isDestructive ? 'error' : undefined}
      onPress={() => closeSheet(onPress)}
    />
  );
}
