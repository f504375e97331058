import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { CharacterCounter } from '../../components/CharacterCounter';
import { Chip } from '../../components/Chip';
import { openSheet } from '../../components/overlays/sheetState';
import { Row } from '../../components/Row';
import type { PostContent, TaggedStore } from './postDrafts';
import { maxPostImageCount, maxPostTextLength } from './postLimits';
import { StoreTagSheet } from './StoreTagSheet';

interface ComposeToolbarProps {
  content: PostContent;
  disabled: boolean;
  onAddImages: () => void;
  onSelectStore?: (store: TaggedStore) => void;
}

export function ComposeToolbar({
  content,
  disabled,
  onAddImages,
  onSelectStore,
}: ComposeToolbarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <BottomBar>
      <Row>
        <Row wrap style={styles.chips}>
          <Chip
            icon="image-outline"
            label={t('photos.add')}
            text={`${content.images.length}/${maxPostImageCount}`}
            disabled={disabled || content.images.length >= maxPostImageCount}
            onPress={onAddImages}
          />
          {onSelectStore && (
            <Chip
              icon="location-outline"
              text={t(content.store ? 'compose.changeStore' : 'compose.tagStore')}
              disabled={disabled}
              onPress={() => openSheet(<StoreTagSheet onSelect={onSelectStore} />)}
            />
          )}
        </Row>
        <CharacterCounter text={content.text} limit={maxPostTextLength} />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1 },
});
