// Renders the app as Android and iOS would load it. `npm run test:release` starts the server for it.
const preset = require('react-native/jest-preset');

module.exports = {
  projects: ['android', 'ios'].map(platform => ({
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    haste: {...preset.haste, defaultPlatform: platform},
    testMatch: ['<rootDir>/test/native/*.native.tsx'],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/mocks.cjs',
    ],
    transform: {
      '\\.(m?js|tsx?)$': [
        'babel-jest',
        {
          configFile: require.resolve('./babel.config.cjs'),
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
      '\\.png$': require.resolve('react-native/jest/assetFileTransformer.js'),
    },
    transformIgnorePatterns: [],
  })),
};
