import type { Post, StoreSummary } from '@degul/api-client';
import i18next, { t } from 'i18next';

import { showToast } from '../../components/overlays/toast';
import type { Services } from '../../services/types';

export type LegalPage = 'terms' | 'privacy' | 'community-standards' | 'contact';

function showOpenError(): void {
  showToast(t('errors.cannotOpen'));
}

/** Opens `url`, or `fallbackUrl` if no installed app handles it. */
export function openLink({ openUrl }: Services, url: string, fallbackUrl?: string): void {
  const opening = fallbackUrl ? openUrl(url).catch(() => openUrl(fallbackUrl)) : openUrl(url);
  opening.catch(showOpenError);
}

export function openLegalPage(services: Services, page: LegalPage): void {
  openLink(services, `${services.apiUrl}/legal/${page}?lang=${i18next.language}`);
}

export function sharePost({ apiUrl, shareLink }: Services, post: Post): void {
  shareLink(post.text, `${apiUrl}/p/${post.id}`).catch(showOpenError);
}

export function shareStore({ apiUrl, shareLink }: Services, store: StoreSummary): void {
  shareLink(store.name, `${apiUrl}/s/${store.id}`).catch(showOpenError);
}
