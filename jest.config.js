// Away from UTC, a date that passed through UTC would land on another day.
process.env.TZ = 'Europe/Rome'

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'react-error-boundary'
]

// The tests that can differ between the phones.
const BY_PLATFORM = ['**/*.test.tsx', '**/phone*.test.ts', '**/src/services/**/*.test.ts']

const project = (displayName, platform, testMatch) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/__tests__/support/nativeMocks.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    // Through React Compiler, as in the app.
    '/src/(?!.*__tests__).*\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } }
    ],
    '\\.mjs$': 'babel-jest'
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`]
})

module.exports = {
  projects: [
    project('ios', 'ios', BY_PLATFORM),
    project('android', 'android', BY_PLATFORM),
    // Plain logic runs once. It needs a phone's preset all the same, for Expo's own TextDecoder.
    project('logic', 'ios', ['**/*.test.ts', ...BY_PLATFORM.map((tests) => `!${tests}`)])
  ],
  testTimeout: 180_000
}
