import { useNavigation } from '@react-navigation/native';

/** Returns the function that opens the map filtered by a goods label. */
export function useFindNearby(): (label: string) => void {
  const navigation = useNavigation();
  return (label) =>
    navigation.navigate('Tabs', { screen: 'Map', params: { goods: label } }, { pop: true });
}
