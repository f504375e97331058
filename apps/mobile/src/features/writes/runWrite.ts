import { t } from 'i18next';

import { getErrorMessage, isTransientError } from '../../api/errors';
import { showToast } from '../../components/overlays/toast';

const progressDelayMs = 700;

/**
 * Runs a write that has no form and shows its result as a toast, with Retry where that could help.
 * A write without `successMessage` shows its own progress and success.
 */
export function runWrite(write: () => Promise<unknown>, successMessage?: string): void {
  const progressTimer = successMessage
    ? setTimeout(() => showToast(t('states.working')), progressDelayMs)
    : undefined;
  const retry = (): void => runWrite(write, successMessage);

  write()
    .finally(() => clearTimeout(progressTimer))
    .then(
      () => successMessage && showToast(successMessage),
      (error: unknown) =>
        showToast(getErrorMessage(error), isTransientError(error) ? retry : undefined),
    );
}
