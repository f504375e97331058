/** A background and the text colour that is legible on it. */
export interface Tone {
  tint: string;
  text: string;
}

const lightColors = {
  background: '#FAFAF8',
  surface: '#FFFFFF',
  surfaceSubtle: '#F0F0ED',
  border: '#ECECE8',
  borderStrong: '#D5D5CF',
  text: '#2C2C28',
  textSecondary: '#676761',
  primary: '#4BAE8A',
  primaryTint: '#D6F0E6',
  primaryText: '#2A6F54',
  accent: '#F5A623',
  accentTint: '#FEEFC3',
  accentText: '#7A4E00',
  dangerText: '#B93520',
  dangerTint: '#FDE9E4',
  like: '#C92F55',
  textOnFill: '#2C2C28',
  scrim: 'rgba(17, 21, 18, 0.68)',
  textOnScrim: '#FFFFFF',
  viewerBackground: '#000000',
  pinSurface: '#FFFFFF',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#111512',
  surface: '#191F1B',
  surfaceSubtle: '#232B26',
  border: '#2D3A34',
  borderStrong: '#44544C',
  text: '#FAFAF8',
  textSecondary: '#B7BDB7',
  primaryTint: '#1F342C',
  primaryText: '#6FCFAA',
  accentTint: '#4D3714',
  accentText: '#FFD488',
  dangerText: '#FF8A75',
  dangerTint: '#40211B',
  like: '#FF8FA8',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

export type ColorName = keyof typeof lightColors;
export type ToneName = 'primary' | 'accent' | 'danger' | 'neutral';

function buildTones(colors: typeof lightColors): Record<ToneName, Tone> {
  return {
    primary: { tint: colors.primaryTint, text: colors.primaryText },
    accent: { tint: colors.accentTint, text: colors.accentText },
    danger: { tint: colors.dangerTint, text: colors.dangerText },
    neutral: { tint: colors.surfaceSubtle, text: colors.textSecondary },
  };
}

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: buildTones(lightColors),
  categories: {
    capsule_toys: { fill: '#FF8A5C', tint: '#FFE8DD', text: '#A03E12' },
    figures: { fill: '#A68DF2', tint: '#EDE7FD', text: '#5F41B8' },
    character_goods: { fill: '#F585B8', tint: '#FDE5F0', text: '#A62B64' },
    trading_cards: { fill: '#5CA8F2', tint: '#E0EEFD', text: '#1B5EA3' },
    lottery_prize_goods: { fill: '#B4C93C', tint: '#F0F5D0', text: '#59660B' },
    other: { fill: '#98A8B0', tint: '#E8EDEF', text: '#4B5B63' },
  },
  map: { land: '#EFEDE6', road: '#FFFFFF', water: '#B4DBF0', park: '#D5E9C5' },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: buildTones(darkColors),
  categories: {
    capsule_toys: { fill: '#FF8A5C', tint: '#40261A', text: '#FFAE8C' },
    figures: { fill: '#A68DF2', tint: '#2E2748', text: '#C5B4FA' },
    character_goods: { fill: '#F585B8', tint: '#412232', text: '#F9A9CD' },
    trading_cards: { fill: '#5CA8F2', tint: '#1A2F45', text: '#94C6F8' },
    lottery_prize_goods: { fill: '#B4C93C', tint: '#2E3415', text: '#CBDC6E' },
    other: { fill: '#98A8B0', tint: '#273034', text: '#B9C6CC' },
  },
  map: { land: '#1D2420', road: '#35433C', water: '#12283A', park: '#1F342C' },
};

/** The colours that each provider's brand rules prescribe for its sign-in button. */
export const brandColors = {
  apple: { fill: '#000000', border: '#747775', text: '#FFFFFF' },
  google: { fill: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
  kakao: { fill: '#FEE500', border: '#FEE500', text: '#262200' },
  naver: { fill: '#03A94D', border: '#03A94D', text: '#000000' },
} as const;

export const brandMarkColors = {
  apple: '#FFFFFF',
  kakao: '#000000',
  naver: '#FFFFFF',
  google: { blue: '#4285F4', green: '#34A853', yellow: '#FBBC05', red: '#EA4335' },
} as const;
