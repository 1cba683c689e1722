const { resolve } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// LAPWING_APP_PUSH names a module to bundle in place of the push adapter. The one not chosen stays out of the bundle.
const pushModule = process.env.LAPWING_APP_PUSH;
if (pushModule) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === './adapters/push' ? resolve(__dirname, pushModule) : name, platform);
}

module.exports = config;
