const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// By default Metro watches only the workspaces, and src is not one.
config.watchFolders.push(path.join(__dirname, '../src'));

// The preview evaluates modules in the same order as the phone.
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
