import { spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../api/errors';
import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { showToast } from '../../components/overlays/toast';
import { RemovableChip } from '../../components/RemovableChip';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { isValidText } from '../../lib/text';
import { useIsOnline } from '../../lib/useIsOnline';
import { DraftImageTile } from '../photos/DraftImageTile';
import { useImageUploads } from '../photos/useImageUploads';
import { ComposeAuthor } from './ComposeAuthor';
import { ComposeToolbar } from './ComposeToolbar';
import type { PostContent } from './postDrafts';
import { maxPostImageCount, maxPostTextLength } from './postLimits';

interface PostEditorProps {
  title: string;
  submitLabel: string;
  content: PostContent;
  /** A store post is published under its store, which cannot be changed. */
  isStorePost: boolean;
  isDraftSaved?: boolean;
  onChange: (changes: Partial<PostContent>) => void;
  onSubmit: (imageUrls: string[]) => Promise<void>;
}

const imageColumnCount = 3;

function getImageTileSize(screenWidth: number): number {
  const gapsWidth = 2 * spacing.gutter + (imageColumnCount - 1) * spacing.sm;
  return Math.floor((screenWidth - gapsWidth) / imageColumnCount);
}

export function PostEditor({
  title,
  submitLabel,
  content,
  isStorePost,
  isDraftSaved,
  onChange,
  onSubmit,
}: PostEditorProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const frame = useSafeAreaFrame();
  const uploads = useImageUploads();
  const submission = useMutation({
    mutationFn: () => uploads.submitWithUrls(content.images, onSubmit),
    onError: (error) => !navigation.isFocused() && showToast(getErrorMessage(error)),
  });
  const isLocked = submission.isPending || uploads.isPicking;
  const { text, images, store } = content;

  async function handleAddImages(): Promise<void> {
    const pickedImages = await uploads.pickImages(maxPostImageCount - images.length);
    onChange({ images: [...images, ...pickedImages] });
  }

  const submitButton = (
    <Button
      isCompact
      label={submitLabel}
      isLoading={submission.isPending}
      disabled={!isOnline || uploads.isPicking || !isValidText(text, maxPostTextLength)}
      onPress={submission.mutate}
    />
  );

  return (
    <Screen>
      <StackHeader
        isForm
        title={title}
        action={submitButton}
        offlineHint={isDraftSaved ? t('compose.offlineHint') : undefined}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <ComposeAuthor
          storeName={isStorePost ? store?.name : undefined}
          isDraftSaved={isDraftSaved}
        />
        {submission.isError && <ErrorText message={getErrorMessage(submission.error)} />}
        <AppTextInput
          multiline
          autoFocus
          scrollEnabled={false}
          label={t('compose.textLabel')}
          placeholder={t(isStorePost ? 'compose.storePlaceholder' : 'compose.placeholder')}
          value={text}
          readOnly={submission.isPending}
          onChangeText={(newText) => onChange({ text: newText })}
          style={styles.input}
        />
        <Row wrap>
          {images.map((image, index) => (
            <DraftImageTile
              key={index}
              image={image}
              index={index}
              size={getImageTileSize(frame.width)}
              status={uploads.getStatus(image)}
              onRemove={() =>
                !isLocked && onChange({ images: images.filter((other) => other !== image) })
              }
            />
          ))}
        </Row>
        {store && !isStorePost && (
          <RemovableChip
            isTinted
            icon="location"
            text={store.name}
            onRemove={() => !isLocked && onChange({ store: null })}
          />
        )}
      </ScrollView>
      <ComposeToolbar
        content={content}
        disabled={isLocked}
        onAddImages={() => void handleAddImages()}
        onSelectStore={
          isStorePost ? undefined : (selectedStore) => onChange({ store: selectedStore })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  input: { minHeight: 104, padding: 0, fontSize: 17, lineHeight: 26 },
});
