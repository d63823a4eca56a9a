const { readdirSync } = require('node:fs')
const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

// A layer imports only from the layers after it.
const LAYERS = [
  'navigators',
  'screens',
  'containers',
  'components',
  'hooks',
  'store',
  'services',
  'theme',
  'languages',
  'domain'
]

const importDirection = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
    except: layer === 'screens' ? ['./routes.ts'] : [],
    message: `Imports point down: ${LAYERS.join(' > ')}.`
  })),
  { target: './src/components', from: './src/store', message: 'Shared components know no store.' }
]

const FEATURES = readdirSync('src/containers').filter((folder) => folder !== 'shared')

const throughIndexes = FEATURES.flatMap((feature) => [
  {
    target: [
      './src/navigators',
      './src/screens',
      ...FEATURES.filter((other) => other !== feature).map((other) => `./src/containers/${other}`)
    ],
    from: `./src/containers/${feature}`,
    except: ['./index.ts', './index.tsx'],
    message: 'Use a feature through its index, or move the part to containers/shared.'
  },
  {
    target: './src/containers/shared',
    from: `./src/containers/${feature}`,
    message: 'Shared parts know no feature.'
  }
])

const MISSING_IN_HERMES = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'groupBy',
  'fromAsync',
  'withResolvers',
  'Segmenter'
]

// Safari before 16.4 cannot even load a file that has one.
const LOOKBEHIND = ['Literal[regex.pattern=', 'Literal[value=', 'TemplateElement[value.raw='].map((node) => ({
  selector: String.raw`${node}/\(\?<[=!]/]`,
  message: 'Older Safari lacks lookbehind.'
}))

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' }
  },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...importDirection, ...throughIndexes] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true }
        }
      ],
      'no-restricted-syntax': ['error', ...LOOKBEHIND],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' }))
      ]
    }
  },
  {
    // The compiler caches a call by its arguments, so a text from the global `t` would keep its old language.
    files: ['src/**'],
    ignores: [
      '**/__tests__/**',
      'src/App.tsx',
      'src/containers/shared/record/*',
      'src/containers/Backup/backUp.ts'
    ],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '/i18n$', message: 'Take `t` from useTranslation, and pass it on.' }] }
      ]
    }
  },
  {
    files: ['src/domain/**'],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*', '@expo/*'] }] }
  },
  { files: ['*.js', 'scripts/**', 'bench/**', 'e2e/**'], languageOptions: { globals: globals.node } },
  // Playwright's fixtures call a function named `use`, which is no React hook, and must destructure their first argument.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } }
])
