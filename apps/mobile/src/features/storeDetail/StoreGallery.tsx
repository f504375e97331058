import type { Category } from '@degul/api-client';
import { radii, spacing } from '@degul/theme';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fade } from '../../components/Fade';
import { Photo } from '../../components/Photo';
import { PhotoCounter } from '../../components/PhotoCounter';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/useTheme';
import { CategoryIcon } from '../stores/CategoryIcon';

interface StoreGalleryProps {
  uris: string[];
  /** Illustrates a store without images. */
  category: Category;
}

export function StoreGallery({ uris, category }: StoreGalleryProps): ReactNode {
  const { t } = useTranslation();
  const { categories } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const [currentIndex, setCurrentIndex] = useState(0);

  if (uris.length === 0) {
    return (
      <View style={[styles.illustration, { backgroundColor: categories[category].tint }]}>
        <CategoryIcon category={category} size={72} />
      </View>
    );
  }

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {uris.map((uri, index) => (
          <Touchable
            key={uri}
            label={t('photos.position', { position: index + 1, total: uris.length })}
            onPress={() => navigation.navigate('PhotoViewer', { uris, initialIndex: index })}
          >
            <Photo uri={uri} style={{ width, height: width * 0.88 }} />
          </Touchable>
        ))}
      </ScrollView>
      <Fade edge="top" height={insets.top * 2} color="viewerBackground" opacity={0.4} />
      <View style={styles.counter}>
        <PhotoCounter index={currentIndex} total={uris.length} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 230, alignItems: 'center', justifyContent: 'center' },
  counter: { position: 'absolute', right: spacing.gutter, bottom: radii.xl + spacing.md },
});
