import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';

import { showConfirmation } from './overlays/dialogState';

export function confirmDiscard(onConfirm: () => void): void {
  showConfirmation({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    worksOffline: true,
    onConfirm,
  });
}

/** Asks before the screen is left while `hasChanges`. The returned function leaves it after a save. */
export function useDiscardPrompt(hasChanges: boolean): (leaveScreen?: () => void) => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) {
      leaveScreen();
    } else {
      confirmDiscard(leaveScreen);
    }
  });

  return function leaveAfterSave(leaveScreen = () => navigation.goBack()) {
    isSavedRef.current = true;
    // The user may have left during the request.
    if (navigation.isFocused()) {
      leaveScreen();
    }
  };
}
