const { env } = require('node:process');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug IDs that match a bundle to its source map in Sentry.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// A release bundle inlines these values, so a change to one must invalidate Metro's cache.
const publicSettings = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify([config.cacheVersion, publicSettings]);

module.exports = config;
