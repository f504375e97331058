import type { DailyHours, OpenState } from '@degul/api-client';
import { spacing, textStyles } from '@degul/theme';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { formatDailyHours, formatWeekday, weekdays } from './formatHours';
import { OpenStateText } from './OpenStateText';

/** The current state, which expands to the hours of each weekday. */
export function WeeklyHours({
  openState,
  openingHours,
}: {
  openState: OpenState;
  openingHours: DailyHours[];
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <Touchable
        label={`${t('hours.title')}, ${t(openState.isOpen ? 'hours.open' : 'hours.closed')}`}
        aria-expanded={isExpanded}
        layoutHeight={textStyles.body.lineHeight}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Icon name="time-outline" size={18} color="textSecondary" />
        <OpenStateText openState={openState} variant="body" />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
      </Touchable>
      {isExpanded &&
        weekdays.map((weekday) => (
          <Row key={weekday} style={styles.day}>
            <AppText color="textSecondary" style={styles.weekday}>
              {formatWeekday(weekday)}
            </AppText>
            <AppText>
              {formatDailyHours(openingHours.find((hours) => hours.weekday === weekday))}
            </AppText>
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.sm },
  day: { marginTop: spacing.xs, marginLeft: 26 },
  weekday: { minWidth: 48 },
});
