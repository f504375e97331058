import { brandMarkColors } from '@degul/theme';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import type { Brand } from './brands';

const { google, kakao, naver } = brandMarkColors;

const pathsByBrand = {
  kakao: [
    {
      fill: kakao,
      d: 'M12 2.5C5.9 2.5 1 6.3 1 11c0 3 2 5.6 5 7.1l-1.1 4c-.1.4.3.6.6.4l4.7-3.1c.6.1 1.2.1 1.8.1 6.1 0 11-3.8 11-8.5S18.1 2.5 12 2.5z',
    },
  ],
  naver: [{ fill: naver, d: 'M15.2 12.6 8.5 3H3v18h5.8v-9.6l6.7 9.6H21V3h-5.8z' }],
  google: [
    {
      fill: google.blue,
      d: 'M22.56 12.25c0-.78-.07-1.53-.2-2.25H12v4.26h5.92c-.26 1.37-1.04 2.53-2.21 3.31v2.77h3.57c2.08-1.92 3.28-4.74 3.28-8.09z',
    },
    {
      fill: google.green,
      d: 'M12 23c2.97 0 5.46-.98 7.28-2.66l-3.57-2.77c-.98.66-2.23 1.06-3.71 1.06-2.86 0-5.29-1.93-6.16-4.53H2.18v2.84C3.99 20.53 7.7 23 12 23z',
    },
    {
      fill: google.yellow,
      d: 'M5.84 14.09c-.22-.66-.35-1.36-.35-2.09s.13-1.43.35-2.09V7.07H2.18C1.43 8.55 1 10.22 1 12s.43 3.45 1.18 4.93z',
    },
    {
      fill: google.red,
      d: 'M12 5.38c1.62 0 3.06.56 4.21 1.64l3.15-3.15C17.45 2.09 14.97 1 12 1 7.7 1 3.99 3.47 2.18 7.07l3.66 2.84c.87-2.6 3.3-4.53 6.16-4.53z',
    },
  ],
};

export function BrandMark({ brand }: { brand: Brand }): ReactNode {
  if (brand === 'apple') {
    return <Icon name="logo-apple" size={22} style={{ color: brandMarkColors.apple }} />;
  }
  return (
    <Svg width={22} height={22} viewBox="0 0 24 24">
      {pathsByBrand[brand].map((path) => (
        <Path key={path.fill} {...path} />
      ))}
    </Svg>
  );
}
