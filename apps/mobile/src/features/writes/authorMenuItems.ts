import { t } from 'i18next';

import { showConfirmation } from '../../components/overlays/dialogState';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { runWrite } from './runWrite';

/** The Edit and Delete items of the member's own content. Delete asks first. */
export function buildAuthorMenuItems(
  contentType: 'post' | 'comment' | 'review' | 'store',
  onEdit: () => void,
  remove: () => Promise<unknown>,
): MenuItem[] {
  function confirmDeletion(): void {
    showConfirmation({
      title: t(`deletion.${contentType}.title`),
      message: t(`deletion.${contentType}.message`),
      confirmLabel: t('common.delete'),
      onConfirm: () => runWrite(remove, t(`deletion.${contentType}.done`)),
    });
  }

  return [
    { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
}
