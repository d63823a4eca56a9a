import { StackActions, useNavigation } from '@react-navigation/native'

export function useReturnToTab() {
  const { dispatch } = useNavigation()
  return (tab: ReactNavigation.RootParamList['Tabs']) => dispatch(StackActions.popTo('Tabs', tab))
}
