import type { Store } from '@degul/api-client';
import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ExpandableText } from '../../components/ExpandableText';
import { Icon } from '../../components/Icon';
import { openSheet } from '../../components/overlays/sheetState';
import { Row } from '../../components/Row';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../services/context';
import { GoodsTagSection } from '../goods/GoodsTagSection';
import { WeeklyHours } from '../hours/WeeklyHours';
import { openLink, shareStore } from '../links/links';
import { runWrite } from '../writes/runWrite';
import { ActionTile } from './ActionTile';
import { DirectionsSheet } from './DirectionsSheet';
import { useSaveAction } from './useSaveAction';

export function StoreDetails({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const saveAction = useSaveAction(store);
  const { phone, website } = store;

  return (
    <>
      {store.description !== '' && <ExpandableText text={store.description} />}
      {store.tags.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {store.tags.map((tag) => `#${tag}`).join('  ')}
        </AppText>
      )}
      {store.openState && (
        <WeeklyHours openState={store.openState} openingHours={store.openingHours} />
      )}
      <Row>
        <Icon name="location-outline" size={18} color="textSecondary" />
        <AppText style={styles.address}>{store.address}</AppText>
        <TextButton
          label={t('store.copy')}
          onPress={() => runWrite(() => services.copyText(store.address), t('store.copyDone'))}
          style={styles.copyButton}
        />
      </Row>
      {(phone ?? website) !== undefined && (
        <Row>
          <Icon name={phone ? 'call-outline' : 'globe-outline'} size={18} color="textSecondary" />
          <AppText selectable numberOfLines={2}>
            {[phone, website?.replace(/^https?:\/\//, '')].filter(Boolean).join(' · ')}
          </AppText>
        </Row>
      )}
      <Row wrap style={styles.actions}>
        <ActionTile
          isMain
          icon="navigate"
          label={t('store.directions')}
          onPress={() => openSheet(<DirectionsSheet store={store} />)}
        />
        {phone !== undefined && (
          <ActionTile
            icon="call-outline"
            label={t('store.call')}
            onPress={() => openLink(services, `tel:${phone.replace(/[^+\d]/g, '')}`)}
          />
        )}
        {website !== undefined && (
          <ActionTile
            icon="globe-outline"
            label={t('store.website')}
            onPress={() => openLink(services, website)}
          />
        )}
        <ActionTile {...saveAction} />
        <ActionTile
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareStore(services, store)}
        />
      </Row>
      <GoodsTagSection store={store} />
    </>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1 },
  copyButton: { justifyContent: 'flex-end' },
  actions: { marginVertical: spacing.sm },
});
