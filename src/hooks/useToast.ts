import Toast from 'react-native-toast-message'
import { create } from 'zustand'

/** Returns the height of the bars that a toast must stay clear of. */
export const useToastFloor = create(() => 0)

/** Each action starts with this, so that no toast outlives what it reports. */
export const clearToast = () => Toast.hide()
