import { create } from 'zustand';

export interface DialogOptions {
  title: string;
  body?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null omits the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface DialogRequest extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

/** Closes the open dialog, if any, and resolves its promise with `isConfirmed`. */
export function closeDialog(isConfirmed = false): void {
  const { request } = useDialogStore.getState();
  useDialogStore.setState({ request: null });
  request?.resolve(isConfirmed);
}

/** Shows a dialog in DialogHost. Resolves to false when it is cancelled, dismissed or replaced by another. */
export function confirmAction(options: DialogOptions): Promise<boolean> {
  closeDialog();
  return new Promise((resolve) => useDialogStore.setState({ request: { ...options, resolve } }));
}
