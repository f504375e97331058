import { t } from 'i18next';

import { unwatchGoods, watchGoods } from '../../api/watches';
import { requireMember } from '../signIn/requireMember';
import { runWrite } from '../writes/runWrite';

export function startWatching(label: string): void {
  requireMember(() => runWrite(() => watchGoods(label), t('goods.watchDone', { label })));
}

export function stopWatching(watchId: string): void {
  runWrite(() => unwatchGoods(watchId), t('goods.unwatchDone'));
}
