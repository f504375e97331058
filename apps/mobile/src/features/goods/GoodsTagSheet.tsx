import type { Availability, GoodsTag } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addOwnTag, removeOwnTag, submitAvailability } from '../../api/goods';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { type MenuItem, MenuSheet } from '../../components/overlays/MenuSheet';
import { closeSheet } from '../../components/overlays/sheetState';
import { Row } from '../../components/Row';
import { useIsOnline } from '../../lib/useIsOnline';
import { HiddenBadge } from '../moderation/HiddenBadge';
import { buildContentMenuItems } from '../moderation/menuItems';
import { requireMember } from '../signIn/requireMember';
import { runWrite } from '../writes/runWrite';
import { FreshnessText } from './FreshnessText';
import { startWatching, stopWatching } from './goodsActions';

interface GoodsTagSheetProps {
  tag: GoodsTag;
  onFindNearby: (label: string) => void;
}

export function GoodsTagSheet({ tag, onFindNearby }: GoodsTagSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { label, watchId } = tag;

  function handleReport(availability: Availability): void {
    closeSheet();
    requireMember(() =>
      runWrite(() => submitAvailability(tag, availability), t('goods.reportDone')),
    );
  }

  const items: MenuItem[] = [
    tag.addedByMe
      ? {
          label: t('goods.removeMyTag'),
          icon: 'remove-circle-outline',
          onPress: () => runWrite(() => removeOwnTag(tag), t('goods.removeDone')),
        }
      : {
          label: t('goods.addMyTag'),
          icon: 'add-circle-outline',
          onPress: () =>
            requireMember(() => runWrite(() => addOwnTag(tag.storeId, label), t('goods.addDone'))),
        },
    watchId
      ? {
          label: t('goods.unwatch'),
          icon: 'notifications-off-outline',
          onPress: () => stopWatching(watchId),
        }
      : {
          label: t('goods.watch'),
          icon: 'notifications-outline',
          onPress: () => startWatching(label),
        },
    {
      label: t('goods.findNearby'),
      icon: 'map-outline',
      worksOffline: true,
      onPress: () => onFindNearby(label),
    },
    ...buildContentMenuItems('goods_tag', tag, []),
  ];

  return (
    <MenuSheet title={label} items={items}>
      <HiddenBadge content={tag} />
      <Row wrap justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {t('goods.taggedBy', { count: tag.count })}
        </AppText>
        <FreshnessText report={tag.lastReport} />
      </Row>
      <Row wrap>
        <Button
          variant="tinted"
          icon="checkmark-circle"
          label={t('goods.stillHere')}
          disabled={!isOnline}
          onPress={() => handleReport('in_stock')}
          style={styles.button}
        />
        <Button
          variant="danger"
          icon="close-circle"
          label={t('goods.soldOut')}
          disabled={!isOnline}
          onPress={() => handleReport('sold_out')}
          style={styles.button}
        />
      </Row>
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
