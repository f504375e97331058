import { durationsMs, spacing } from '@degul/theme';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../lib/useBackButton';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { useAnnouncement } from '../useAnnouncement';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';
import { closeSheet, IsInSheetContext, unmountSheet, useSheet } from './sheetState';

interface SheetProps {
  title: string;
  /** Replaces the title text. */
  heading?: ReactNode;
  /** Fixes the height, for content that changes while the user types. */
  isTall?: boolean;
  /** Replaces every way of closing, so that the sheet can ask first. */
  onRequestClose?: () => void;
  children: ReactNode;
}

const tallSnapPoints = ['92%'];
const animationConfig = { duration: durationsMs.slow };

/** The frame of every modal sheet. Show one with `openSheet`. */
export function Sheet({ title, heading, isTall, onRequestClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const isOpen = useSheet((state) => state.isOpen);
  const handleClose = onRequestClose ?? closeSheet;

  useAnnouncement(title);
  useBackButton(isOpen, handleClose);
  useEffect(() => {
    if (isOpen) {
      return;
    }
    // The library ignores forceClose until the opening animation has started.
    if (animatedIndex.get() <= -1) {
      unmountSheet();
    } else {
      sheetRef.current?.forceClose();
    }
  }, [isOpen, animatedIndex]);

  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={handleClose}>
      <SheetBackdrop animatedIndex={animatedIndex} onPress={handleClose} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={title}
        animatedIndex={animatedIndex}
        animationConfigs={animationConfig}
        topInset={insets.top}
        snapPoints={isTall ? tallSnapPoints : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose={!onRequestClose}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={unmountSheet}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.lg }}
        >
          <Row align={heading ? 'flex-start' : 'center'} justify="space-between">
            {heading ?? (
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            )}
            <IconButton
              icon="close"
              variant="subtle"
              label={t('common.close')}
              onPress={handleClose}
            />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
