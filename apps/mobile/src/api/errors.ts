import type { FieldError, Problem } from '@degul/api-client';
import { isAxiosError } from 'axios';
import { t } from 'i18next';

/** Returns the server's problem details. A proxy's error page has none. */
export function getProblem(error: unknown): Problem | undefined {
  const body = isAxiosError<Problem | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

/** Reports whether repeating the request could succeed: a network error, a timeout or a 5xx. */
export function isTransientError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}

export function isNotFoundError(error: unknown): boolean {
  return getProblem(error)?.code === 'not_found';
}

export function getFieldErrorMessage({ field, code, limit }: FieldError): string {
  if (code === 'not_found' && field === 'storeId') {
    return t('errors.storeRemoved');
  }
  if (code === 'invalid' && (field === 'phone' || field === 'website')) {
    return t(`storeForm.invalid.${field}`);
  }
  if (field === 'parentId') {
    return t('errors.parentRemoved');
  }
  return t([`fieldErrors.${code}`, 'fieldErrors.invalid'], { limit });
}

/** Returns the text to show for any error, in the user's language. */
export function getErrorMessage(error: unknown): string {
  const problem = getProblem(error);
  if (problem?.errors?.[0]) {
    return getFieldErrorMessage(problem.errors[0]);
  }
  if (problem) {
    return t([`problems.${problem.code}`, 'problems.internal']);
  }
  return t(isAxiosError(error) && !error.response ? 'errors.network' : 'problems.internal');
}
