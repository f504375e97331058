// Expo's Babel preset inlines each `process.env.EXPO_PUBLIC_*` expression at build time.
declare const process: { env: Record<string, string | undefined> };

function requireSetting(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(`${name} must be set when the app is built`);
  }
  return value;
}

export const environment = {
  /** Has no trailing slash. */
  getApiUrl: (): string =>
    requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL).replace(/\/+$/, ''),
  getKakaoAppKey: (): string =>
    requireSetting('EXPO_PUBLIC_KAKAO_APP_KEY', process.env.EXPO_PUBLIC_KAKAO_APP_KEY),
  getGoogleWebClientId: (): string =>
    requireSetting(
      'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
      process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    ),
  getNaverClientId: (): string =>
    requireSetting('EXPO_PUBLIC_NAVER_CLIENT_ID', process.env.EXPO_PUBLIC_NAVER_CLIENT_ID),
  getSentryDsn: (): string | undefined => process.env.EXPO_PUBLIC_SENTRY_DSN,
};
