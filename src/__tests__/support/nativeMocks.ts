jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
)
jest.mock('expo-file-system', () => jest.requireActual('./memoryFiles'))
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
)
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons')

// The native halves of the pickers and the share sheet. A test gives each its answer.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry')
  const modules = {
    RNCDatePicker: { open: jest.fn() },
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNDocumentPicker: { pick: jest.fn(), saveDocument: jest.fn(), writeDocuments: jest.fn() },
    RNShare: { open: jest.fn(), isBase64File: async () => false, getConstants: () => ({}) }
  }
  return { ...registry, getEnforcing: (name) => modules[name] ?? registry.getEnforcing(name) }
})
