import { useState, type ReactElement } from 'react';

import { getErrorText } from '../api/errorText';
import { useIsOnline } from '../store/connectivityStore';
import { showToast } from '../utils/toast';
import type { RowDescription } from './RowContent';
import { SwitchRow } from './SwitchRow';

interface ServerSwitchRowProps extends RowDescription {
  /** Undefined until the setting has loaded. */
  value: boolean | undefined;
  onSave: (value: boolean) => Promise<void>;
}

/** The switch of a setting that the server stores. It is disabled offline, and shows a failure of `onSave`. */
export function ServerSwitchRow({ value, onSave, ...description }: ServerSwitchRowProps): ReactElement {
  const isOnline = useIsOnline();
  const [isSaving, setIsSaving] = useState(false);

  async function saveValue(nextValue: boolean): Promise<void> {
    setIsSaving(true);
    try {
      await onSave(nextValue);
    } catch (error) {
      showToast('That setting didn’t change.', { tone: 'error', detail: getErrorText(error) });
    }
    setIsSaving(false);
  }

  return (
    <SwitchRow
      {...description}
      value={value ?? false}
      isBusy={isSaving}
      isDisabled={!isOnline || value === undefined}
      onValueChange={(nextValue) => void saveValue(nextValue)}
    />
  );
}
