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

const project = (platform, ...tests) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: tests.map((test) => `<rootDir>/src/${test}`),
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
    // Plain logic runs here alone. It needs a phone's preset all the same, for Expo's own TextDecoder.
    project('ios', '**/__tests__/*.test.ts?(x)'),
    project('android', '**/__tests__/*.test.tsx', '**/__tests__/phone*.test.ts', 'services/**/*.test.ts')
  ],
  testTimeout: 180_000
}
