import { getErrorMessage, isTransientError } from '../../api/errors';
import { showToast } from '../../components/overlays/toast';

/** Runs a write that has no form and shows its result as a toast, with Retry where that could help. */
export function runWrite(write: () => Promise<unknown>, successMessage?: string): void {
  write().then(
    () => successMessage && showToast(successMessage),
    (error: unknown) =>
      showToast(
        getErrorMessage(error),
        isTransientError(error) ? () => runWrite(write, successMessage) : undefined,
      ),
  );
}
