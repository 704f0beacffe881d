const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

// The working folder, because dev/ shares this file.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('woff2');

// Expo writes these settings into the modules that Metro caches, so other values need another cache.
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(publicSettings.sort());

// Left alone, Metro would use only one of two cores.
config.maxWorkers = Math.min(8, availableParallelism());
// The workers inherit this. Babel makes many short-lived objects, which a larger young heap collects far less often.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

module.exports = config;
