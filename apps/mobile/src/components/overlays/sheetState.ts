import { createContext, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { showToast } from './toast';

interface SheetState {
  /** An element whose root is a `Sheet`. It stays mounted during the closing animation. */
  content: ReactElement | null;
  isOpen: boolean;
  /** Distinguishes each opening, so that no sheet inherits the state of the previous one. */
  key: number;
}

export const useSheet = create<SheetState>(() => ({ content: null, isOpen: false, key: 0 }));

export const IsInSheetContext = createContext(false);

/** Opens `content` above every screen, replacing the current sheet. */
export function openSheet(content: ReactElement): void {
  Keyboard.dismiss();
  useSheet.setState(({ key }) => ({ content, isOpen: true, key: key + 1 }));
}

export function closeSheet(): void {
  Keyboard.dismiss();
  useSheet.setState({ isOpen: false });
}

export function unmountSheet(): void {
  useSheet.setState({ content: null, isOpen: false });
}

export function closeSheetWithToast(message: string): void {
  closeSheet();
  showToast(message);
}
