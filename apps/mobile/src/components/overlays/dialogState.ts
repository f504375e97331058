import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** The confirm button is disabled while offline unless it sends no write. */
  worksOffline?: boolean;
  onConfirm: () => void;
}

export const useDialog = create<{ dialog: DialogOptions | null }>(() => ({ dialog: null }));

/** Asks before a destructive action. */
export function showConfirmation(dialog: DialogOptions): void {
  Keyboard.dismiss();
  useDialog.setState({ dialog });
}

export function closeDialog(): void {
  useDialog.setState({ dialog: null });
}
