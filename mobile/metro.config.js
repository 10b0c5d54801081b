const { getDefaultConfig } = require('expo/metro-config');
const manifest = require('./app.json');

const config = getDefaultConfig(__dirname);

// Both are written into the bundle, and Metro's cache would otherwise keep their earlier values.
config.cacheVersion = JSON.stringify([manifest, process.env.EXPO_PUBLIC_API_URL]);

module.exports = config;
