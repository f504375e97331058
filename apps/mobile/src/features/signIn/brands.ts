import type { Provider } from '@degul/api-client';
import type { brandColors } from '@degul/theme';

import { useServices } from '../../services/context';

export type Brand = keyof typeof brandColors;

export function useProviderBrands(): Record<Provider, Brand> {
  const { signInProviders } = useServices();
  return { platform: signInProviders.platformBrand, regionalA: 'kakao', regionalB: 'naver' };
}
