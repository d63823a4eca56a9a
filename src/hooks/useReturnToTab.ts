import { StackActions, useNavigation } from '@react-navigation/native'

/** Returns a function that closes every page and shows a tab. */
export function useReturnToTab() {
  const { dispatch } = useNavigation()
  return (tab: ReactNavigation.RootParamList['Tabs']) => dispatch(StackActions.popTo('Tabs', tab))
}
