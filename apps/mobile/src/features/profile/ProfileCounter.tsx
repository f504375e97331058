import { radii } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import type { ProfileTab } from './profileTabs';

interface ProfileCounterProps {
  tab: ProfileTab;
  /** Undefined until the profile has loaded. */
  count: number | undefined;
  onPress: () => void;
}

export function ProfileCounter({ tab, count, onPress }: ProfileCounterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = t(`profileTabs.${tab}.unit`, { count: count ?? 0 });

  return (
    <Touchable label={`${count ?? ''} ${unit}`.trim()} onPress={onPress} style={styles.counter}>
      <AppText variant="heading">{count ?? '–'}</AppText>
      <AppText variant="caption" color="textSecondary">
        {unit}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  counter: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSubtle,
  },
}));
