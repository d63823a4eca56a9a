import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { type FieldFocus, FieldFocusContext } from '@/hooks/fieldFocus'
import { useClosePage } from '@/hooks/useLeaveGuard'
import { space } from '@/theme'
import { Button } from '../basics/Button'
import { ActionBar } from '../layout/FootBars'
import { LeaveGuard, type Save } from '../overlays/LeaveGuard'

export const FormBody = ({ focus, children }: { focus: FieldFocus; children: ReactNode }) => (
  <ScrollView
    ref={(scroll) => focus.setScroll(scroll)}
    keyboardShouldPersistTaps="handled"
    scrollEventThrottle={16}
    onScroll={({ nativeEvent }) => focus.scrolledTo(nativeEvent.contentOffset.y)}
    onLayout={({ nativeEvent }) => focus.resizedTo(nativeEvent.layout.height)}
  >
    <View ref={(content) => focus.setContent(content)} collapsable={false} style={styles.fields}>
      <FieldFocusContext value={focus}>{children}</FieldFocusContext>
    </View>
  </ScrollView>
)

type Props = {
  focus: FieldFocus
  dirty: boolean
  save: Save
  saveID: string
  saveLabel?: string
  /** It takes the place of saving and closing the page. */
  onSave?: () => unknown
  onDiscard?: () => void
  warnings?: ReactNode
  beforeSave?: ReactNode
  children: ReactNode
}

export function Form({ focus, dirty, save, saveID, onSave, children, ...options }: Props) {
  const { t } = useTranslation()
  const close = useClosePage()
  const label = options.saveLabel ?? t('common.save')
  return (
    <>
      <FormBody focus={focus}>{children}</FormBody>
      {options.warnings}
      <ActionBar>
        {options.beforeSave}
        <Button testID={saveID} label={label} onPress={onSave ?? (() => save(close))} style={styles.save} />
      </ActionBar>
      <LeaveGuard when={dirty} save={save} onDiscard={options.onDiscard} />
    </>
  )
}

export const SAVE_GROWTH = 6

const styles = StyleSheet.create({
  fields: { padding: space.gutter, paddingTop: space.medium, gap: space.medium },
  save: { flexGrow: SAVE_GROWTH, alignSelf: 'center' }
})
