import { radii, sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface RemovableChipProps {
  text: string;
  icon: IconName;
  onRemove: () => void;
  onPress?: () => void;
  isTinted?: boolean;
}

const innerHeight = sizes.chip - 2;

export function RemovableChip({
  text,
  icon,
  onRemove,
  onPress,
  isTinted,
}: RemovableChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  const content = (
    <>
      <Icon name={icon} size={16} color={isTinted ? 'primaryText' : 'textSecondary'} />
      <AppText
        variant="caption"
        weight="semibold"
        color={isTinted ? 'primaryText' : 'text'}
        numberOfLines={1}
      >
        {text}
      </AppText>
    </>
  );

  return (
    <View style={[styles.chip, isTinted && styles.tinted]}>
      {onPress ? (
        <Touchable label={text} onPress={onPress} layoutHeight={innerHeight} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      <IconButton
        icon="close"
        variant="plain"
        label={t('common.removeItem', { name: text })}
        onPress={onRemove}
        layoutHeight={innerHeight}
        style={styles.removeButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingLeft: spacing.md,
  },
  removeButton: { marginHorizontal: -spacing.xs },
}));
