import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatAge } from '../i18n/formatAge';
import { useCurrentTime } from '../lib/useCurrentTime';
import { AppText } from './AppText';

interface AgeTextProps {
  time: number;
  isEdited?: boolean;
}

/** The age of an item, for use after its author's name: "· 12m · edited". */
export function AgeText({ time, isEdited }: AgeTextProps): ReactNode {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();

  return (
    <AppText variant="caption" color="textSecondary" style={styles.text}>
      · {formatAge(time, currentTime)}
      {isEdited && ` · ${t('common.edited')}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 0 },
});
