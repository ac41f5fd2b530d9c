const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Rooted where the release is, the two builds share Metro's cache and compile each file once.
const config = getDefaultConfig(path.dirname(__dirname));
config.server.unstable_serverRoot = __dirname;

module.exports = config;
