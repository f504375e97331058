import type { StoreSummary } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { type MenuItem, MenuSheet } from '../../components/overlays/MenuSheet';
import { useServices } from '../../services/context';
import { openLink } from '../links/links';

/** Each map app has its own URL and, in case it is not installed, a web page. */
function listMapApps({ name, lat, lng }: StoreSummary): {
  id: 'kakao' | 'naver' | 'apple' | 'google';
  url: string;
  fallbackUrl?: string;
}[] {
  const encodedName = encodeURIComponent(name.replaceAll(',', ' '));
  return [
    {
      id: 'kakao',
      url: `kakaomap://route?ep=${lat},${lng}&by=FOOT`,
      fallbackUrl: `https://map.kakao.com/link/to/${encodedName},${lat},${lng}`,
    },
    {
      id: 'naver',
      url: `nmap://route/walk?dlat=${lat}&dlng=${lng}&dname=${encodedName}&appname=app.degul`,
      fallbackUrl: `https://map.naver.com/?lat=${lat}&lng=${lng}&title=${encodedName}`,
    },
    Platform.OS === 'ios'
      ? { id: 'apple', url: `maps://?daddr=${lat},${lng}` }
      : { id: 'google', url: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}` },
  ];
}

export function DirectionsSheet({ store }: { store: StoreSummary }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  const items = listMapApps(store).map(({ id, url, fallbackUrl }): MenuItem => ({
    label: t(`mapApps.${id}`),
    icon: 'navigate-outline',
    worksOffline: true,
    onPress: () => openLink(services, url, fallbackUrl),
  }));

  return <MenuSheet title={t('store.directions')} items={items} />;
}
