import { IconButton } from './IconButton'

type Props = { testID: string; label: string; onPress: () => unknown }

/** The bin in a form's title bar. */
export function DeleteButton(props: Props) {
  return <IconButton {...props} icon="trash-outline" color="error" preventDoubleTap />
}
