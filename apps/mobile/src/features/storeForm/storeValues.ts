import type { DailyHours, Store, StoreInput } from '@degul/api-client';

import { weekdays } from '../hours/formatHours';
import { parseTime } from '../hours/parseTime';
import {
  type DayHours,
  parseTags,
  type StoreFormValues,
  type ValidStoreValues,
} from './storeSchema';

const defaultHours = { opensAt: '11:00', closesAt: '21:00' };

/** One entry for each weekday. Without `openingHours`, every day is open. */
export function buildWeekHours(openingHours?: DailyHours[]): DayHours[] {
  return weekdays.map((weekday) => {
    const hours = openingHours?.find((day) => day.weekday === weekday);
    return { weekday, ...defaultHours, ...hours, isOpen: !openingHours || hours !== undefined };
  });
}

export function buildFormValues(store: Store | undefined): StoreFormValues {
  return {
    images: store?.images.map((url) => ({ url })) ?? [],
    name: store?.name ?? '',
    categories: store?.categories ?? [],
    coordinate: store ? { lat: store.lat, lng: store.lng } : null,
    address: store?.address ?? '',
    description: store?.description ?? '',
    tags: store?.tags.join(', ') ?? '',
    phone: store?.phone ?? '',
    website: store?.website ?? '',
    openingHours: store?.openingHours.length ? buildWeekHours(store.openingHours) : [],
  };
}

export function buildStoreInput(
  { coordinate, tags, openingHours, ...values }: ValidStoreValues,
  imageUrls: string[],
): StoreInput {
  return {
    ...values,
    ...coordinate,
    images: imageUrls,
    tags: parseTags(tags),
    openingHours: openingHours
      .filter((day) => day.isOpen)
      .map(({ weekday, opensAt, closesAt }) => ({
        weekday,
        opensAt: parseTime(opensAt) ?? opensAt,
        closesAt: parseTime(closesAt) ?? closesAt,
      })),
  };
}
