import type { Store } from '@degul/api-client';
import { useTranslation } from 'react-i18next';

import { setStoreSaved } from '../../api/savedStores';
import type { IconName } from '../../components/Icon';
import { useIsOnline } from '../../lib/useIsOnline';
import { requireMember } from '../signIn/requireMember';
import { runWrite } from '../writes/runWrite';

/** The props of a control that saves `store` or removes it from the saved stores. */
export function useSaveAction(store: Store): {
  label: string;
  icon: IconName;
  disabled: boolean;
  onPress: () => void;
} {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const toggleSaved = (): void =>
    runWrite(
      () => setStoreSaved(store.id, !store.saved),
      t(store.saved ? 'store.unsaveDone' : 'store.saveDone'),
    );

  return {
    label: t(store.saved ? 'store.saved' : 'store.save'),
    icon: store.saved ? 'bookmark' : 'bookmark-outline',
    disabled: !isOnline,
    onPress: () => requireMember(toggleSaved),
  };
}
