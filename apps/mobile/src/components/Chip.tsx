import { radii, sizes, spacing, type Tone } from '@degul/theme';
import type { ReactElement, ReactNode } from 'react';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ChipProps {
  text: string;
  onPress: () => void;
  /** The accessible name, where `text` is not enough. */
  label?: string;
  icon?: IconName | ReactElement;
  /** Makes the chip a checkbox. */
  isSelected?: boolean;
  selectedTone?: Tone;
  /** Shows the selection as a solid fill, in place of a tint and a check mark. */
  isSolid?: boolean;
  disabled?: boolean;
}

export function Chip({
  text,
  onPress,
  label = text,
  icon,
  isSelected,
  selectedTone,
  isSolid,
  disabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const tone = isSolid
    ? { tint: colors.primary, text: colors.textOnFill }
    : (selectedTone ?? tones.primary);
  const selectedStyle = {
    backgroundColor: tone.tint,
    borderColor: isSolid ? tone.tint : tone.text,
  };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      disabled={disabled}
      layoutHeight={sizes.chip}
      style={styles.target}
    >
      <Row style={[styles.chip, isSelected && selectedStyle]}>
        {typeof icon === 'string' ? <Icon name={icon} size={17} color="primaryText" /> : icon}
        <AppText
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          style={isSelected && { color: tone.text }}
        >
          {text}
        </AppText>
        {isSelected && !isSolid && (
          <Icon name="checkmark-circle" size={16} style={{ color: tone.text }} />
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flexShrink: 1, maxWidth: '100%' },
  chip: {
    minWidth: 50,
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
