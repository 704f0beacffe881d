const { getDefaultConfig } = require('expo/metro-config');

// The working folder, because dev/ shares this file.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('woff2');

module.exports = config;
