import { radii, sizes } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Checkbox } from '../../components/Checkbox';
import { Row } from '../../components/Row';
import { createStyles } from '../../theme/createStyles';
import { formatWeekday } from '../hours/formatHours';
import { parseTime } from '../hours/parseTime';
import type { DayHours } from './storeSchema';

export function DayHoursRow({
  day,
  onChange,
}: {
  day: DayHours;
  onChange: (changes: Partial<DayHours>) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekday = formatWeekday(day.weekday);

  return (
    <Row>
      <Checkbox
        label={weekday}
        isChecked={day.isOpen}
        onChange={(isOpen) => onChange({ isOpen })}
        style={styles.weekday}
      />
      {!day.isOpen && <AppText color="textSecondary">{t('hours.dayOff')}</AppText>}
      {day.isOpen &&
        (['opensAt', 'closesAt'] as const).map((name) => (
          <AppTextInput
            key={name}
            selectTextOnFocus
            inputMode="numeric"
            label={t(`storeForm.${name}`, { weekday })}
            value={day[name]}
            onChangeText={(text) => onChange({ [name]: text })}
            onBlur={() => onChange({ [name]: parseTime(day[name]) ?? day[name] })}
            style={[styles.time, parseTime(day[name]) === undefined && styles.invalid]}
          />
        ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  weekday: { flex: 1 },
  time: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    textAlign: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.dangerText },
}));
