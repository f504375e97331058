import type { Author } from '@degul/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Touchable, type TouchableProps } from '../../components/Touchable';

interface ProfileLinkProps extends Omit<TouchableProps, 'label' | 'onPress'> {
  author: Author;
}

export function ProfileLink({ author, ...touchableProps }: ProfileLinkProps): ReactNode {
  const navigation = useNavigation();

  return (
    <Touchable
      role="link"
      label={author.nickname}
      onPress={() => navigation.navigate('Profile', { userId: author.id })}
      {...touchableProps}
    />
  );
}
