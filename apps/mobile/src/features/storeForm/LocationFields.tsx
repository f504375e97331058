import { radii, spacing } from '@degul/theme';
import { type ReactNode, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type AddressLookup, useAddressLookupMutation } from '../../api/places';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { openSheet } from '../../components/overlays/sheetState';
import type { Coordinate } from '../../lib/geo';
import { isBlank } from '../../lib/text';
import { useServices } from '../../services/context';
import type { MapHandle } from '../../services/mapTypes';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { capitalCamera, useDeviceCoordinate } from '../map/locationState';
import { StorePin } from '../map/StorePin';
import { useLocateDevice } from '../map/useLocateDevice';
import { getMainCategory } from '../stores/categories';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import type { StoreFieldProps } from './storeSchema';

const streetZoom = 16;

/** The pin and the address that follows it until the owner edits that. */
export function LocationFields({
  form,
  savedCoordinate,
}: StoreFieldProps & { savedCoordinate: Coordinate | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const { MapView } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const { field, fieldState } = useController({ control: form.control, name: 'coordinate' });
  const category = getMainCategory(useWatch({ control: form.control, name: 'categories' }));
  const addressLookup = useAddressLookupMutation(savedCoordinate);
  const [automaticAddress, setAutomaticAddress] = useState<string>();

  const deviceCoordinate = useDeviceCoordinate();
  const center = field.value ?? deviceCoordinate;
  const [initialCamera] = useState(center ? { center, zoom: streetZoom } : capitalCamera);

  function fillAddress({ address, savedPinAddress }: AddressLookup): void {
    const currentAddress = form.getValues('address');
    if (isBlank(currentAddress) || currentAddress === (automaticAddress ?? savedPinAddress)) {
      setAutomaticAddress(address);
      form.setValue('address', address, { shouldDirty: true, shouldValidate: true });
    }
  }

  function movePin({ lat, lng }: Coordinate): void {
    field.onChange({ lat, lng });
    addressLookup.mutate({ lat, lng }, { onSuccess: fillAddress });
  }

  function movePinAndCamera({ lat, lng }: Coordinate): void {
    movePin({ lat, lng });
    mapRef.current?.moveCamera({ center: { lat, lng }, zoom: streetZoom });
  }
  const locateDevice = useLocateDevice(movePinAndCamera);

  const markers = field.value
    ? [
        {
          key: category,
          coordinate: field.value,
          label: t('storeForm.pin'),
          content: <StorePin category={category} />,
          onDragEnd: movePin,
        },
      ]
    : [];
  return (
    <>
      <Field
        label={t('storeForm.location')}
        hint={t(field.value ? 'storeForm.dragPin' : 'storeForm.tapMap')}
        error={fieldState.error?.message}
      >
        <View style={styles.map}>
          <MapView
            ref={mapRef}
            label={t('storeForm.location')}
            initialCamera={initialCamera}
            markers={markers}
            isDark={isDark}
            onPress={movePin}
          />
          <View style={styles.buttons}>
            <IconButton
              icon="search"
              variant="floating"
              label={t('storeForm.searchPlace')}
              onPress={() =>
                openSheet(
                  <PlaceSearchSheet
                    center={center ?? capitalCamera.center}
                    onSelect={movePinAndCamera}
                  />,
                )
              }
            />
            <IconButton
              icon="locate"
              variant="floating"
              label={t('map.locate')}
              onPress={locateDevice}
            />
          </View>
        </View>
      </Field>
      <FormTextField
        control={form.control}
        name="address"
        label={t('storeForm.address')}
        hint={t(addressLookup.isError ? 'storeForm.addressUnavailable' : 'storeForm.addressHint')}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: {
    height: 200,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
  buttons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, gap: spacing.sm },
}));
