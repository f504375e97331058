import type { ReportReason, TargetType } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { MenuSheet } from '../../components/overlays/MenuSheet';

interface ReasonSheetProps {
  purpose: 'report' | 'hide' | 'resetProfile';
  targetType: TargetType;
  onSelect: (reason: ReportReason) => void;
}

const reasonIcons: Record<ReportReason, IconName> = {
  closed_down: 'storefront-outline',
  spam: 'megaphone-outline',
  scam: 'cash-outline',
  harassment: 'sad-outline',
  inappropriate: 'warning-outline',
  false_information: 'help-circle-outline',
  other: 'ellipsis-horizontal',
};

export function ReasonSheet({ purpose, targetType, onSelect }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const items = (Object.keys(reasonIcons) as ReportReason[])
    .filter((reason) => reason !== 'closed_down' || targetType === 'store')
    .map((reason) => ({
      label: t(`reasons.${reason}`),
      icon: reasonIcons[reason],
      onPress: () => onSelect(reason),
    }));

  return (
    <MenuSheet title={t(`moderation.${purpose}Title`)} items={items}>
      <AppText color="textSecondary">{t(`moderation.${purpose}Message`)}</AppText>
    </MenuSheet>
  );
}
