import { spacing, textStyles } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
}

export function TextButton({ icon, style, ...touchableProps }: TextButtonProps): ReactNode {
  return (
    <Touchable
      layoutHeight={textStyles.body.lineHeight}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={17} color="primaryText" />}
      <AppText variant="caption" weight="bold" color="primaryText">
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
