import AsyncStorage from '@react-native-async-storage/async-storage'
import { createRecordStorage } from './recordStorage'

export const deviceStorage = createRecordStorage(AsyncStorage)
