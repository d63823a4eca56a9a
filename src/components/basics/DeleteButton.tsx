import { IconButton } from './IconButton'

type Props = { testID: string; label: string; onPress: () => unknown }

export function DeleteButton(props: Props) {
  return <IconButton {...props} icon="trash-outline" color="error" preventDoubleTap />
}
