export const spacing = { xs: 4, sm: 8, md: 12, lg: 18, xl: 24, xxl: 32, gutter: 18 } as const;

export const radii = { sm: 10, md: 16, lg: 22, xl: 30, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  chip: 36,
  badge: 26,
  searchBox: 48,
  textField: 52,
  row: 56,
  thumbnail: 72,
  header: 62,
  tabBar: 64,
  floatingButton: 56,
} as const;

export const durationsMs = { fast: 120, medium: 220, slow: 320 } as const;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.04)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.14)',
} as const;
