const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);
// The server's address is written into the code, and Metro's cache would keep an earlier one.
config.cacheVersion = String(process.env.EXPO_PUBLIC_API_URL);
// The browser's QR decoder is served with the app.
config.resolver.assetExts.push('wasm');

// In a browser, a library's modules run when they are first used. The app's own imports stay as they
// are written, since some of its modules declare things as they load.
const own = readdirSync(join(__dirname, 'src'), { recursive: true });
const blockList = Object.fromEntries(own.map((path) => [join(__dirname, 'src', path), true]));
config.transformer.getTransformOptions = async (_, { platform, dev }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web' && !dev && { blockList },
  },
});

module.exports = config;
