import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInYears } from 'date-fns/differenceInYears';
import { t } from 'i18next';

const units = [
  { key: 'age.years', getDifference: differenceInYears },
  { key: 'age.months', getDifference: differenceInMonths },
  { key: 'age.days', getDifference: differenceInDays },
  { key: 'age.hours', getDifference: differenceInHours },
  { key: 'age.minutes', getDifference: differenceInMinutes },
] as const;

/** Formats the time since `time` in its largest whole unit, such as "12m" or "3d". */
export function formatAge(time: number, currentTime: number): string {
  const unit = units.find(({ getDifference }) => getDifference(currentTime, time) >= 1);
  return unit ? t(unit.key, { value: unit.getDifference(currentTime, time) }) : t('age.now');
}
