import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Announcement } from '@/components/feedback/Announcement'
import { Input } from '@/components/form/Input'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { isBlank } from '@/domain/text'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { pickPastedText } from '@/store/pickedFile'
import { useTextScale } from '@/theme'
import { PasteHelp } from './PasteHelp'
import { usePastedText } from './usePastedText'

export function PasteList({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation()
  const focused = useIsFocused()
  const { text, isLong, shown, edit, clear } = usePastedText(focused)
  const [hasTried, setTried] = useState(false)
  const leastHeight = 120 * useTextScale()
  const isEmpty = isBlank(text)
  const showsError = hasTried && isEmpty
  // The page stays under the preview, and closes with it once the list is imported.
  const guard = useLeaveGuard(focused && !isEmpty)

  function proceed() {
    setTried(isEmpty)
    if (isEmpty) return
    Keyboard.dismiss()
    pickPastedText(t('paste.source'), text)
    onContinue()
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={surfaces.content}>
        <PasteHelp />
        {showsError && (
          <Announcement testID="error-paste" font="meta" color="error">
            {t('paste.empty')}
          </Announcement>
        )}
        <Input
          testID="paste-text"
          aria-label={t('paste.label')}
          placeholder={t('paste.placeholder')}
          invalid={showsError}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          value={shown}
          readOnly={isLong}
          onChangeText={edit}
          style={[styles.text, { height: leastHeight }]}
        />
        {isLong && (
          <>
            <AppText font="meta" color="textSecondary">
              {t('paste.long')}
            </AppText>
            <Button testID="paste-clear" look="tinted" label={t('paste.clear')} onPress={clear} />
          </>
        )}
      </ScrollView>
      <ActionBar>
        <Button
          testID="paste-continue"
          label={t('paste.continue')}
          onPress={proceed}
          style={surfaces.growing}
        />
      </ActionBar>
      <LeaveConfirmation {...guard} />
    </>
  )
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, textAlignVertical: 'top' }
})
