import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Field } from '../../components/Field';
import { formatWeekday } from '../hours/formatHours';
import { DayHoursRow } from './DayHoursRow';
import type { StoreFieldProps } from './storeSchema';
import { buildWeekHours } from './storeValues';

export function OpeningHoursField({ form }: StoreFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'openingHours' });
  const days = field.value;
  const firstOpenDay = days.find((day) => day.isOpen);
  const [hiddenDays, setHiddenDays] = useState(() => buildWeekHours());

  function handleToggle(isShown: boolean): void {
    field.onChange(isShown ? hiddenDays : []);
    setHiddenDays(days);
  }

  return (
    <Field label={t('hours.title')} hint={t('common.optional')} error={fieldState.error?.message}>
      <Checkbox
        label={t('storeForm.showHours')}
        isChecked={days.length > 0}
        onChange={handleToggle}
      />
      {days.map((day) => (
        <DayHoursRow
          key={day.weekday}
          day={day}
          onChange={(changes) =>
            field.onChange(days.map((other) => (other === day ? { ...day, ...changes } : other)))
          }
        />
      ))}
      {firstOpenDay && (
        <>
          <AppText variant="caption" color="textSecondary">
            {t('storeForm.hoursHint')}
          </AppText>
          <Button
            isCompact
            variant="outline"
            icon="copy-outline"
            label={t('storeForm.copyHours', { weekday: formatWeekday(firstOpenDay.weekday) })}
            onPress={() =>
              field.onChange(
                days.map((day) => ({
                  ...day,
                  opensAt: firstOpenDay.opensAt,
                  closesAt: firstOpenDay.closesAt,
                })),
              )
            }
          />
        </>
      )}
    </Field>
  );
}
