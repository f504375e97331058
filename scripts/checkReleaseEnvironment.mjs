// Fails if a variable that a release build needs is missing or invalid. Gradle and Xcode run it.
// Usage: node checkReleaseEnvironment.mjs ios|android
import { argv, env, exit, stderr } from 'node:process';

const sharedNames = [
  'APP_BUILD_NUMBER',
  'APP_LINK_HOST',
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_KAKAO_APP_KEY',
  'EXPO_PUBLIC_NAVER_CLIENT_ID',
  'EXPO_PUBLIC_SENTRY_DSN',
];
const iosNames = ['APPLE_TEAM_ID', 'GOOGLE_MAPS_IOS_API_KEY'];
const androidNames = [
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'GOOGLE_MAPS_ANDROID_API_KEY',
];
const sentryUploadNames = ['SENTRY_AUTH_TOKEN', 'SENTRY_ORG', 'SENTRY_PROJECT'];

const formats = [
  { name: 'APP_BUILD_NUMBER', pattern: /^[1-9]\d*$/, description: 'a positive integer' },
  { name: 'APP_LINK_HOST', pattern: /^[a-z0-9.-]+$/, description: 'a lowercase host name' },
  { name: 'EXPO_PUBLIC_API_URL', pattern: /^https:\/\/./, description: 'an https URL' },
];

const requiredNames = [
  ...sharedNames,
  ...(argv[2] === 'ios' ? iosNames : androidNames),
  ...(env.SENTRY_DISABLE_AUTO_UPLOAD === 'true' ? [] : sentryUploadNames),
];

const errors = requiredNames.filter((name) => !env[name]).map((name) => `${name} must be set`);
for (const { name, pattern, description } of formats) {
  if (env[name] && !pattern.test(env[name])) {
    errors.push(`${name} must be ${description}, received "${env[name]}"`);
  }
}

if (errors.length > 0) {
  // Xcode lists each line that starts with "error:" as a build error.
  stderr.write(errors.map((error) => `error: ${error}\n`).join(''));
  stderr.write('docs/release.md describes the variables of a release build.\n');
  exit(1);
}
