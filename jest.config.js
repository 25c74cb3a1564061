module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
      transformIgnorePatterns: ['node_modules/(?!(nanoid|@formatjs)/)'],
    },
  ],
};
