import { spacing } from '@degul/theme';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';

import { AppImage } from '../components/AppImage';
import { IconButton } from '../components/IconButton';
import { PhotoCounter } from '../components/PhotoCounter';
import { Row } from '../components/Row';
import { createStyles } from '../theme/createStyles';

export function PhotoViewerScreen({
  route,
}: StaticScreenProps<{
  uris: string[];
  thumbnailUris?: string[];
  initialIndex: number;
}>): ReactNode {
  const { uris, thumbnailUris, initialIndex } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Gallery
        data={uris}
        initialIndex={initialIndex}
        keyExtractor={(uri) => uri}
        onIndexChange={setCurrentIndex}
        renderItem={(uri, index) => (
          <AppImage
            uri={uri}
            alt={t('photos.position', { position: index + 1, total: uris.length })}
            contentFit="contain"
            placeholder={thumbnailUris?.[index]}
            placeholderContentFit="contain"
            style={{ width, height }}
          />
        )}
      />
      <Row justify="space-between" style={[styles.header, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon="close"
          variant="floating"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <PhotoCounter index={currentIndex} total={uris.length} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  header: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
}));
