import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from './Dialog';
import { useDialog } from './dialogState';
import { useSheet } from './sheetState';
import { ToastHost } from './ToastHost';

/** Draws the current sheet, dialog and toast above `children`. Screen readers see only the top layer. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const sheet = useSheet();
  const { dialog } = useDialog();

  return (
    <>
      <View
        aria-hidden={sheet.isOpen || dialog !== null}
        collapsable={false}
        style={styles.screens}
      >
        {children}
      </View>
      {sheet.content && (
        <View
          key={sheet.key}
          role="dialog"
          aria-hidden={!sheet.isOpen || dialog !== null}
          style={[StyleSheet.absoluteFill, !sheet.isOpen && styles.closing]}
        >
          {sheet.content}
        </View>
      )}
      {dialog && <Dialog {...dialog} />}
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
