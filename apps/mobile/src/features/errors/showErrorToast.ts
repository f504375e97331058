import { getErrorMessage, isTransientError } from '../../api/errors';
import { showToast } from '../../components/overlays/toast';

/** Shows the message for `error`, with Retry if repeating the request could succeed. */
export function showErrorToast(error: unknown, retry?: () => void): void {
  showToast(getErrorMessage(error), isTransientError(error) ? retry : undefined);
}
