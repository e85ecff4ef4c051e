import type { ReactElement } from 'react';

import { DividedList } from './DividedList';
import type { IconName } from './Icon';
import { SettingsRow } from './SettingsRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  subtitle?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionMenuSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  actions: readonly MenuAction[];
}

/** Choosing an action closes the sheet, then calls the action's `onPress`. */
export function ActionMenuSheet({ actions, ...sheetProps }: ActionMenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {actions.map(({ onPress, isDestructive, ...rowProps }) => (
          <SettingsRow
            key={rowProps.label}
            {...rowProps}
            tone={isDestructive ? 'danger' : 'default'}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
