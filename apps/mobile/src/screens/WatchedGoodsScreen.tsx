import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWatchesQuery, watchGoods } from '../api/watches';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { CardListSkeleton } from '../components/CardListSkeleton';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { openSheet } from '../components/overlays/sheetState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { stopWatching } from '../features/goods/goodsActions';
import { GoodsLabelSheet } from '../features/goods/GoodsLabelSheet';
import { useFindNearby } from '../features/goods/useFindNearby';
import { useIsOnline } from '../lib/useIsOnline';

export function WatchedGoodsScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const findNearby = useFindNearby();
  const watchesQuery = useWatchesQuery();

  function openWatchSheet(): void {
    openSheet(
      <GoodsLabelSheet
        title={t('watches.add')}
        submitLabel={t('goods.watch')}
        getSuccessMessage={(label) => t('goods.watchDone', { label })}
        saveLabel={watchGoods}
      />,
    );
  }

  return (
    <Screen>
      <StackHeader title={t('watches.title')} />
      <PagedList
        query={watchesQuery}
        renderItem={({ id, label }) => (
          <Card style={styles.card}>
            <ListRow
              icon="pricetag-outline"
              label={label}
              detail={t('goods.findNearby')}
              trailingIcon={null}
              onPress={() => findNearby(label)}
              style={styles.row}
            />
            <IconButton
              icon="close"
              variant="plain"
              label={t('common.removeItem', { name: label })}
              disabled={!isOnline}
              onPress={() => stopWatching(id)}
            />
          </Card>
        )}
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState title={t('watches.emptyTitle')} message={t('watches.emptyMessage')} />
        }
      />
      <BottomBar>
        <Button icon="add" label={t('watches.add')} disabled={!isOnline} onPress={openWatchSheet} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: spacing.xs },
  row: { flex: 1 },
});
