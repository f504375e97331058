import type { ReportReason } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';

/** Marks hidden content, which only its author and moderators receive. */
export function HiddenBadge({
  content,
}: {
  content: { status: string; hiddenReason?: ReportReason };
}): ReactNode {
  const { t } = useTranslation();
  const { status, hiddenReason } = content;

  if (status !== 'hidden') {
    return null;
  }
  return (
    <Row>
      <Badge
        icon="eye-off"
        tone="danger"
        numberOfLines={2}
        text={
          hiddenReason
            ? `${t('moderation.hidden')} · ${t(`reasons.${hiddenReason}`)}`
            : t('moderation.hidden')
        }
      />
    </Row>
  );
}
