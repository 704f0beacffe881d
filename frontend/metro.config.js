const { getDefaultConfig } = require('expo/metro-config');

// The working folder, because dev/ shares this file.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('woff2');

// Expo writes these settings into the modules that Metro caches, so other values need another cache.
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(publicSettings.sort());

module.exports = config;
