import { closeDialog } from './dialogState';
import { unmountSheet } from './sheetState';
import { hideToast } from './toast';

export function closeOverlays(): void {
  unmountSheet();
  closeDialog();
  hideToast();
}
