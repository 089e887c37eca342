const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults find the workspaces; Sentry adds the ids that match a crash to its source map.
module.exports = getSentryExpoConfig(__dirname);
