import type { DailyHours, OpenStateChange } from '@degul/api-client';
import { t } from 'i18next';

/** Monday is 1, as in the API. */
export const weekdays = [1, 2, 3, 4, 5, 6, 7] as const;

export function formatWeekday(weekday: number): string {
  return t(`weekdays.${weekday as (typeof weekdays)[number]}`);
}

const dayMs = 24 * 60 * 60 * 1000;

export function formatNextChange(
  isOpen: boolean,
  change: OpenStateChange | undefined,
  currentTime: number,
): string {
  if (!change) {
    return t('hours.allDay');
  }
  const time =
    change.at - currentTime < dayMs
      ? change.time
      : `${formatWeekday(change.weekday)} ${change.time}`;
  return t(isOpen ? 'hours.until' : 'hours.opensAt', { time });
}

export function formatDailyHours(hours: DailyHours | undefined): string {
  if (!hours) {
    return t('hours.dayOff');
  }
  return hours.opensAt === hours.closesAt
    ? t('hours.allDay')
    : `${hours.opensAt} – ${hours.closesAt}`;
}
