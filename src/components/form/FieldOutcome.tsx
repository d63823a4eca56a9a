import { type ReactNode, use } from 'react'
import { View } from 'react-native'
import { FieldFocusContext } from '@/hooks/fieldFocus'

/** Shows what follows from a field, below it. The form keeps it in sight while that field is typed in. */
export function FieldOutcome({ field, children }: { field: string; children: ReactNode }) {
  const focus = use(FieldFocusContext)
  return (
    <View ref={(box) => focus?.setOutcome(field, box)} collapsable={false}>
      {children}
    </View>
  )
}
