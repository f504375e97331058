import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable, type TouchableProps } from '../../components/Touchable';

interface ContentLinkProps extends Pick<TouchableProps, 'label' | 'style' | 'children'> {
  postId: string | undefined;
  storeId: string | undefined;
}

/** Opens the post, or else the store. With neither, it is plain content. */
export function ContentLink({ postId, storeId, label, ...viewProps }: ContentLinkProps): ReactNode {
  const navigation = useNavigation();

  if (postId) {
    return (
      <Touchable
        role="link"
        label={label}
        onPress={() => navigation.navigate('PostDetail', { postId })}
        {...viewProps}
      />
    );
  }
  if (storeId) {
    return (
      <Touchable
        role="link"
        label={label}
        onPress={() => navigation.navigate('StoreDetail', { storeId })}
        {...viewProps}
      />
    );
  }
  return <View {...viewProps} />;
}
