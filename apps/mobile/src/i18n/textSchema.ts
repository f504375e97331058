import { t } from 'i18next';
import * as z from 'zod/mini';

import { countCharacters, isBlank } from '../lib/text';

/** Returns the schema of a text field, with translated messages and the server's way of counting. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.refine((text) => minLength === 0 || !isBlank(text), {
      error: () => t('fieldErrors.required'),
    }),
    z.refine((text) => countCharacters(text) >= minLength, {
      error: () => t('fieldErrors.too_short', { limit: minLength }),
    }),
    z.refine((text) => countCharacters(text) <= maxLength, {
      error: () => t('fieldErrors.too_long', { limit: maxLength }),
    }),
  );
}
