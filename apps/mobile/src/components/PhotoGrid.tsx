import { radii } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Photo } from './Photo';
import { Touchable } from './Touchable';

interface PhotoGridProps {
  /** One to four images. */
  uris: string[];
  onPressPhoto: (index: number) => void;
}

/** The image indexes of each column, by image count. */
const columnsByCount: Record<number, number[][]> = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

export function PhotoGrid({ uris, onPressPhoto }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.grid}>
      {columnsByCount[uris.length]?.map((indexes, columnIndex) => (
        <View
          key={columnIndex}
          style={[styles.column, uris.length === 3 && columnIndex === 0 && styles.wideColumn]}
        >
          {indexes.map((index) => (
            <Touchable
              key={index}
              label={t('photos.position', { position: index + 1, total: uris.length })}
              onPress={() => onPressPhoto(index)}
              style={styles.cell}
            >
              <Photo uri={uris[index]} style={styles.cell} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const cellGap = 3;

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    aspectRatio: 5 / 3,
    gap: cellGap,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  column: { flex: 1, gap: cellGap },
  wideColumn: { flex: 2 },
  cell: { flex: 1 },
});
