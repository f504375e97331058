import type { Category } from '@degul/api-client';
import { t } from 'i18next';
import { isValidPhoneNumber } from 'libphonenumber-js/min';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { createTextSchema } from '../../i18n/textSchema';
import type { Coordinate } from '../../lib/geo';
import { isBlank, isValidText, normalizeText } from '../../lib/text';
import { parseTime } from '../hours/parseTime';
import type { DraftImage } from '../photos/draftImage';

export const storeLimits = {
  nameLength: 40,
  categoryCount: 3,
  addressLength: 200,
  descriptionLength: 1000,
  tagCount: 10,
  tagLength: 20,
  imageCount: 8,
};

const websitePattern = /^(https?:\/\/)?[^\s/:@?#]+\.[^\s/:@?#.]+(:\d+)?([/?#]\S*)?$/i;

export function parseTags(text: string): string[] {
  const tags = text.split(/[,，、#＃\n]/).map(normalizeText);
  return [...new Set(tags.filter((tag) => !isBlank(tag)))];
}

const dayHoursSchema = z.object({
  weekday: z.number(),
  isOpen: z.boolean(),
  opensAt: z.string(),
  closesAt: z.string(),
});

export type DayHours = z.infer<typeof dayHoursSchema>;

function hasValidTimes({ isOpen, opensAt, closesAt }: DayHours): boolean {
  return !isOpen || (parseTime(opensAt) !== undefined && parseTime(closesAt) !== undefined);
}

export const storeSchema = z.object({
  images: z.custom<DraftImage[]>(),
  name: createTextSchema(2, storeLimits.nameLength),
  categories: z.array(z.custom<Category>()).check(
    z.minLength(1, { error: () => t('storeForm.categoryRequired') }),
    z.maxLength(storeLimits.categoryCount, {
      error: () => t('fieldErrors.too_many', { limit: storeLimits.categoryCount }),
    }),
  ),
  coordinate: z.pipe(
    z.custom<Coordinate | null>(),
    z.object(
      { lat: z.number(), lng: z.number() },
      { error: () => t('storeForm.locationRequired') },
    ),
  ),
  address: createTextSchema(1, storeLimits.addressLength),
  description: createTextSchema(0, storeLimits.descriptionLength),
  tags: z.string().check(
    z.refine((text) => parseTags(text).length <= storeLimits.tagCount, {
      error: () => t('storeForm.tooManyTags', { limit: storeLimits.tagCount }),
    }),
    z.refine((text) => parseTags(text).every((tag) => isValidText(tag, storeLimits.tagLength)), {
      error: () => t('storeForm.tagTooLong', { limit: storeLimits.tagLength }),
    }),
  ),
  phone: z.string().check(
    z.refine((text) => isBlank(text) || isValidPhoneNumber(normalizeText(text), 'KR'), {
      error: () => t('storeForm.invalid.phone'),
    }),
  ),
  website: z.string().check(
    z.refine((text) => isBlank(text) || websitePattern.test(normalizeText(text)), {
      error: () => t('storeForm.invalid.website'),
    }),
  ),
  openingHours: z.array(dayHoursSchema).check(
    z.refine((days) => days.every(hasValidTimes), {
      error: () => t('storeForm.invalid.openingHours'),
    }),
  ),
});

export type StoreFormValues = z.input<typeof storeSchema>;
export type ValidStoreValues = z.output<typeof storeSchema>;

export interface StoreFieldProps {
  form: UseFormReturn<StoreFormValues, unknown, ValidStoreValues>;
}
