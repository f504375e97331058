import type { Comment } from '@degul/api-client';
import { radii, sizes } from '@degul/theme';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { publishComment } from '../../api/comments';
import { getErrorMessage, isNotFoundError } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { BottomBar } from '../../components/BottomBar';
import { CharacterCounter } from '../../components/CharacterCounter';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useDiscardPrompt } from '../../components/useDiscardPrompt';
import { countCharacters, isBlank, isValidText } from '../../lib/text';
import { useIsOnline } from '../../lib/useIsOnline';
import { createStyles } from '../../theme/createStyles';
import { requireMember } from '../signIn/requireMember';
import { maxCommentLength } from './commentLimits';

export interface CommentBarHandle {
  /** Focuses the input, for a reply to `parent` or for a top-level comment. */
  startComment: (parent?: Comment) => void;
  /** Goes back without asking about unsent text. */
  leaveScreen: () => void;
}

interface CommentBarProps {
  ref: Ref<CommentBarHandle>;
  postId: string;
  onPublished: (comment: Comment) => void;
}

const counterThreshold = maxCommentLength - 50;

export function CommentBar({ ref, postId, onPublished }: CommentBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [parent, setParent] = useState<Comment>();
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());

  function changeParent(newParent?: Comment): void {
    setParent(newParent);
    setIdempotencyKey(randomUUID());
  }

  function handleChangeText(newText: string): void {
    setText(newText);
    // Text that is written anew is another comment, even if an earlier attempt reached the server.
    if (newText === '') {
      setIdempotencyKey(randomUUID());
    }
  }

  const submission = useMutation({
    mutationFn: (sentText: string) =>
      publishComment(postId, { text: sentText, parentId: parent?.id }, idempotencyKey),
    onSuccess: (comment, sentText) => {
      // What was typed during the request stays.
      setText((currentText) => currentText.replace(sentText, ''));
      changeParent();
      onPublished(comment);
    },
    onError: (error) => isNotFoundError(error) && setIdempotencyKey(randomUUID()),
  });

  const leaveScreen = useDiscardPrompt(!isBlank(text));
  useImperativeHandle(ref, () => ({
    leaveScreen,
    startComment(newParent) {
      if (newParent?.id !== parent?.id) {
        changeParent(newParent);
      }
      inputRef.current?.focus();
    },
  }));

  const inputLabel = t(parent ? 'comments.writeReply' : 'comments.writeComment');
  return (
    <BottomBar>
      {parent && (
        <Row>
          <Icon name="return-down-forward" size={16} color="textSecondary" />
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.replyTarget}
          >
            {t('comments.replyingTo', {
              nickname: parent.author?.nickname ?? t('common.deletedUser'),
            })}
          </AppText>
          <IconButton
            icon="close"
            variant="plain"
            layoutHeight={24}
            label={t('comments.cancelReply')}
            onPress={() => {
              changeParent();
              submission.reset();
            }}
          />
        </Row>
      )}
      {submission.isError && <ErrorText message={getErrorMessage(submission.error)} />}
      {countCharacters(text) > counterThreshold && (
        <CharacterCounter text={text} limit={maxCommentLength} />
      )}
      <Row align="flex-end">
        <AppTextInput
          ref={inputRef}
          multiline
          label={inputLabel}
          placeholder={`${inputLabel}…`}
          value={text}
          onChangeText={handleChangeText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          variant="tinted"
          label={t('comments.send')}
          disabled={!isOnline || submission.isPending || !isValidText(text, maxCommentLength)}
          onPress={() => requireMember(() => submission.mutate(text))}
        />
      </Row>
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  replyTarget: { flex: 1 },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceSubtle,
  },
}));
