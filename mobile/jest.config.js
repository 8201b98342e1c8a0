const expoPreset = require('jest-expo/jest-preset');
const { availableParallelism } = require('node:os');

// The illustration package ships only ES modules, so it is transformed along with the preset's packages.
const [packagePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

function createProject(platform) {
  // Jest accepts watchPlugins only outside a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test' : '\\.ios\\.test'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`${packagePattern}(?!@iconify-icons)`, ...otherIgnorePatterns],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    // The fake clock's TZDate extends Date, which Jest's fake constructor does not allow.
    fakeTimers: { enableGlobally: true, doNotFake: ['Date'] },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker with a larger heap can take longer to exit than Jest allows.
  workerIdleMemoryLimit: '500MB',
  testTimeout: 120_000,
};
