import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheet } from './sheetState';
import { ToastHost } from './ToastHost';

/** Draws the current sheet and toast above `children`. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const sheet = useSheet();

  return (
    <>
      <View aria-hidden={sheet.isOpen} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {sheet.content && (
        <View
          key={sheet.key}
          role="dialog"
          aria-hidden={!sheet.isOpen}
          style={[StyleSheet.absoluteFill, !sheet.isOpen && styles.closing]}
        >
          {sheet.content}
        </View>
      )}
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
