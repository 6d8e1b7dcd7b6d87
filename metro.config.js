const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// The development server needs this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const parts = {};
  parts.promise = new Promise((resolve, reject) =>
    Object.assign(parts, {resolve, reject}),
  );
  return parts;
};

const defaults = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaults.resolver;

module.exports = mergeConfig(defaults, {
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter(ending => ending !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
});
