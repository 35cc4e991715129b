const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Fonts live in the hoisted node_modules. An asset outside projectRoot gets a
// path with "..", which neither Metro's server nor a release build resolves.
config.projectRoot = dirname(__dirname);
config.transformer.extendsBabelConfigPath = 'app/babel.config.js';

module.exports = config;
