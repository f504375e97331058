import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/context';
import { createStyles } from '../../theme/createStyles';
import { type DraftImage, getDraftImageUri } from './draftImage';
import type { UploadStatus } from './useImageUploads';

interface DraftImageTileProps {
  image: DraftImage;
  index: number;
  size: number;
  status: UploadStatus;
  onRemove: () => void;
  /** Drawn between the image and the remove button. */
  children?: ReactNode;
}

export function DraftImageTile({
  image,
  index,
  size,
  status,
  onRemove,
  children,
}: DraftImageTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { imageFiles } = useServices();

  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Photo uri={getDraftImageUri(image, imageFiles)} style={StyleSheet.absoluteFill} />
      {status === 'failed' && (
        <View style={styles.status}>
          <Icon name="cloud-offline-outline" size={26} color="textOnScrim" />
          <AppText variant="small" color="textOnScrim" align="center">
            {t('photos.uploadFailed')}
          </AppText>
        </View>
      )}
      {typeof status === 'number' && (
        <View style={styles.status}>
          <ProgressRing fraction={status} color="textOnScrim" />
          <AppText variant="small" color="textOnScrim" align="center">
            {t('photos.uploading', { percent: Math.round(status * 100) })}
          </AppText>
        </View>
      )}
      {children}
      <Touchable
        label={t('photos.remove', { position: index + 1 })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="textOnScrim" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.scrim,
  },
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
}));
