export const settings = {
  title: '설정',
  theme: '화면 테마',
  themes: {
    system: '시스템',
    light: '라이트',
    dark: '다크',
  },
  language: '언어',
  languages: {
    system: '기기 설정',
    en: 'English',
    ko: '한국어',
  },
  licenses: '오픈소스 라이선스',
  dataCredits:
    '해외 지명은 GeoNames(CC BY 4.0), 국내 행정 경계는 통계청과 gisdeveloper.co.kr의 자료예요. 데굴은 아래 오픈소스 소프트웨어로 만들었어요.',
};

export const legal = {
  agreement: '계속하면 아래 내용에 동의하게 돼요',
  terms: '이용약관',
  privacy: '개인정보 처리방침',
  'community-standards': '커뮤니티 운영 원칙',
  contact: '문의하기',
};
