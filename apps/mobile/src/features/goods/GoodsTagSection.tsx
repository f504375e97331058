import type { Store } from '@degul/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addOwnTag } from '../../api/goods';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { openSheet } from '../../components/overlays/sheetState';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useIsOnline } from '../../lib/useIsOnline';
import { requireMember } from '../signIn/requireMember';
import { GoodsLabelSheet } from './GoodsLabelSheet';
import { GoodsTagChip } from './GoodsTagChip';

const collapsedTagCount = 8;

export function GoodsTagSection({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  // The member's own tags stay in view, so that a new one shows although its count is the lowest.
  const shownTags = store.goodsTags.filter(
    (tag, index) => isExpanded || index < collapsedTagCount || tag.addedByMe,
  );

  function openAddSheet(): void {
    openSheet(
      <GoodsLabelSheet
        title={t('goods.add')}
        submitLabel={t('common.add')}
        getSuccessMessage={() => t('goods.addDone')}
        saveLabel={(label) => addOwnTag(store.id, label)}
      />,
    );
  }

  return (
    <Section
      title={t('goods.title')}
      action={
        <TextButton
          icon="add-circle"
          label={t('goods.add')}
          disabled={!isOnline}
          onPress={() => requireMember(openAddSheet)}
        />
      }
    >
      <Row wrap>
        {shownTags.length === 0 && <AppText color="textSecondary">{t('goods.empty')}</AppText>}
        {shownTags.map((tag) => (
          <GoodsTagChip key={tag.id} tag={tag} />
        ))}
        {shownTags.length < store.goodsTags.length && (
          <Chip
            text={t('goods.showAll', { total: store.goodsTags.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Section>
  );
}
