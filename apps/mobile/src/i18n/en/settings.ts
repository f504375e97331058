export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  languages: {
    system: 'Phone',
    en: 'English',
    ko: '한국어',
  },
  licenses: 'Licences',
  dataCredits:
    'World place names are from GeoNames (CC BY 4.0). Korean area boundaries are from KOSTAT and gisdeveloper.co.kr. Degul is built with the open-source software below.',
};

export const legal = {
  agreement: 'By continuing, you agree to our',
  terms: 'Terms of Service',
  privacy: 'Privacy Policy',
  'community-standards': 'Community standards',
  contact: 'Contact us',
};
