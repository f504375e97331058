import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Carousel } from '../../components/Carousel';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { openSheet } from '../../components/overlays/sheetState';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import type { DraftImage } from '../photos/draftImage';
import { DraftImageTile } from '../photos/DraftImageTile';
import type { ImageUploads } from '../photos/useImageUploads';
import { type StoreFieldProps, storeLimits } from './storeSchema';

const tileSize = 96;

export function StoreImagesField({
  form,
  uploads,
}: StoreFieldProps & { uploads: ImageUploads }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name: 'images' });
  const images = field.value;

  async function handleAdd(): Promise<void> {
    const pickedImages = await uploads.pickImages(storeLimits.imageCount - images.length);
    field.onChange([...form.getValues('images'), ...pickedImages]);
  }

  function moveImage(image: DraftImage, targetIndex: number): void {
    const otherImages = images.filter((other) => other !== image);
    field.onChange([
      ...otherImages.slice(0, targetIndex),
      image,
      ...otherImages.slice(targetIndex),
    ]);
  }

  function openOrderMenu(image: DraftImage, index: number): void {
    const moves = [
      { label: t('storeForm.makeCover'), icon: 'star-outline', targetIndex: 0 },
      { label: t('storeForm.moveEarlier'), icon: 'arrow-back', targetIndex: index - 1 },
      { label: t('storeForm.moveLater'), icon: 'arrow-forward', targetIndex: index + 1 },
    ] as const;
    const items = moves
      .filter(({ targetIndex }) => targetIndex !== index && targetIndex in images)
      .map(({ label, icon, targetIndex }) => ({
        label,
        icon,
        worksOffline: true,
        onPress: () => moveImage(image, targetIndex),
      }));
    openSheet(
      <MenuSheet
        title={t('photos.position', { position: index + 1, total: images.length })}
        items={items}
      />,
    );
  }

  return (
    <Field
      label={t('storeForm.images')}
      hint={`${images.length}/${storeLimits.imageCount}`}
      error={fieldState.error?.message}
    >
      <Carousel>
        {images.length < storeLimits.imageCount && (
          <Touchable
            label={t('photos.add')}
            disabled={uploads.isPicking}
            onPress={() => void handleAdd()}
            style={styles.addTile}
          >
            <Icon name="camera-outline" size={26} color="primaryText" />
            <AppText variant="caption" weight="bold" color="primaryText">
              {t('common.add')}
            </AppText>
          </Touchable>
        )}
        {images.map((image, index) => (
          <DraftImageTile
            key={index}
            image={image}
            index={index}
            size={tileSize}
            status={uploads.getStatus(image)}
            onRemove={() => field.onChange(images.filter((other) => other !== image))}
          >
            {images.length > 1 && (
              <Touchable
                label={t('storeForm.reorderPhoto', { position: index + 1 })}
                onPress={() => openOrderMenu(image, index)}
                style={[StyleSheet.absoluteFill, styles.orderButton]}
              >
                {index === 0 && (
                  <Badge
                    isSmall
                    text={t('storeForm.cover')}
                    tone={{ tint: colors.scrim, text: colors.textOnScrim }}
                  />
                )}
              </Touchable>
            )}
          </DraftImageTile>
        ))}
      </Carousel>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  addTile: {
    width: tileSize,
    height: tileSize,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  orderButton: { alignItems: 'flex-start', justifyContent: 'flex-end', padding: 6 },
}));
