import type { Post } from '@degul/api-client';
import { durationsMs, spacing } from '@degul/theme';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { submitLike, useLikeState } from '../../api/likes';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../lib/useIsOnline';
import { requireMember } from '../signIn/requireMember';
import { runWrite } from '../writes/runWrite';

export function LikeButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { liked, likeCount } = useLikeState(post);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = liked ? 'like' : 'textSecondary';

  function toggleLike(): void {
    scale.set(withSequence(withTiming(1.3, { duration: durationsMs.fast }), withSpring(1)));
    void impactAsync(ImpactFeedbackStyle.Light);
    runWrite(() => submitLike(post.id, !liked));
  }

  return (
    <Touchable
      label={t(liked ? 'post.unlike' : 'post.like', { count: likeCount })}
      disabled={!isOnline}
      onPress={() => requireMember(toggleLike)}
      style={styles.button}
    >
      <Animated.View style={heartStyle}>
        <Icon name={liked ? 'heart' : 'heart-outline'} size={22} color={color} />
      </Animated.View>
      <AppText weight="semibold" color={color}>
        {likeCount}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
});
