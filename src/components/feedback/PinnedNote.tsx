import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { colors, space } from '@/theme'
import { ToastFloor } from '../layout/ToastFloor'
import { Announcement } from './Announcement'

type Props = { testID: string; text: string; warns?: boolean; action?: ReactNode }

/** Shows what the student should know before saving, above Save. */
export function PinnedNote({ testID, text, warns, action }: Props) {
  return (
    <ToastFloor testID={testID} style={[styles.note, warns && styles.warning]}>
      <Announcement font="meta" color={warns ? 'warning' : 'text'} style={styles.text}>
        {text}
      </Announcement>
      {action}
    </ToastFloor>
  )
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.small,
    paddingVertical: 2,
    backgroundColor: colors.tint
  },
  warning: { backgroundColor: colors.warningPanel },
  text: { flex: 1, paddingVertical: 6 }
})
