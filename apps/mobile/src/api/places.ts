import { type Place, reverseGeocode, suggestPlaces } from '@degul/api-client';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Coordinate } from '../lib/geo';

export function usePlaceSuggestionsQuery(
  term: string,
  { lat, lng }: Coordinate,
): UseQueryResult<Place[]> {
  const { i18n } = useTranslation();

  return useQuery({
    queryKey: ['places', i18n.language, term, lat, lng],
    queryFn: async ({ signal }) =>
      (await suggestPlaces({ query: { q: term, lat, lng }, signal })).data.items,
    placeholderData: keepPreviousData,
  });
}

async function fetchAddress({ lat, lng }: Coordinate): Promise<string> {
  return (await reverseGeocode({ query: { lat, lng } })).data.address;
}

export interface AddressLookup {
  address: string;
  /** The address of `savedCoordinate`, which shows whether a saved address was automatic. */
  savedPinAddress: string | undefined;
}

/** A mutation, because a lookup follows one movement of the pin and only the latest one reports. */
export function useAddressLookupMutation(
  savedCoordinate: Coordinate | undefined,
): UseMutationResult<AddressLookup, Error, Coordinate> {
  return useMutation({
    mutationFn: async (coordinate) => ({
      address: await fetchAddress(coordinate),
      savedPinAddress: savedCoordinate && (await fetchAddress(savedCoordinate)),
    }),
  });
}
