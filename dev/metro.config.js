const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The preview evaluates modules in the same order as the phone.
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
