import { sizes, spacing, type ToneName } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  detail?: string;
  tone?: ToneName;
  trailingIcon?: IconName | null;
}

export function ListRow({
  icon,
  label,
  detail,
  tone,
  trailingIcon = 'chevron-forward',
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      style={[styles.row, style]}
      {...touchableProps}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText weight="semibold" color={tone === 'danger' ? 'dangerText' : 'text'}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
