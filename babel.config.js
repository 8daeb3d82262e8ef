const { join } = require('node:path');

// The router asks for the whole of this index, which would run every component at launch.
const WEB_INDEX = join('react-native-web', 'dist', 'index.js');

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      {
        test: (file) => !!file?.endsWith(WEB_INDEX),
        plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
      },
    ],
  };
};
