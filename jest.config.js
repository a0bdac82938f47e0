const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens', '<rootDir>/test/device'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/screens/setup.js'],
  // jest-expo's own list, and the other packages that ship untranspiled.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation))',
  ],
});

export default { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
