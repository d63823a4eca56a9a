import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { FieldError } from '@/components/form/Field'
import { Input } from '@/components/form/Input'
import { ScrollPage, Stack } from '@/components/layout/Boxes'
import { ActionBar } from '@/components/layout/FootBars'
import { LeaveGuard } from '@/components/overlays/LeaveGuard'
import { isBlank } from '@/domain/text'
import { pickPastedText } from '@/store/pickedFile'
import { useTextScale } from '@/theme'
import { usePastedText } from './usePastedText'

const SOURCES = ['portal', 'pdf', 'screenshot'] as const

export function PasteList() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const focused = useIsFocused()
  const { text, isLong, shown, edit, clear } = usePastedText(focused)
  const [hasTried, setTried] = useState(false)
  const isEmpty = isBlank(text)
  const error = hasTried && isEmpty ? t('paste.empty') : undefined

  function proceed() {
    setTried(isEmpty)
    if (isEmpty) return
    Keyboard.dismiss()
    pickPastedText(text)
    navigate('ImportPreview')
  }

  return (
    <>
      <ScrollPage>
        <Stack>
          <AppText>{t('paste.help')}</AppText>
          {SOURCES.map((source) => (
            <Caption key={source}>
              <Caption color="text">{`${t(`paste.from.${source}.name`)}: `}</Caption>
              {t(`paste.from.${source}.steps`)}
            </Caption>
          ))}
        </Stack>
        <FieldError field="paste" error={error} />
        <Input
          testID="paste-text"
          aria-label={t('paste.label')}
          placeholder={t('paste.placeholder')}
          invalid={!!error}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          value={shown}
          readOnly={isLong}
          onChangeText={edit}
          style={{ flexGrow: 1, height: 120 * useTextScale() }}
        />
        {isLong && <Caption>{t('paste.long')}</Caption>}
        {isLong && <Button testID="paste-clear" look="tinted" label={t('paste.clear')} onPress={clear} />}
      </ScrollPage>
      <ActionBar>
        <Button testID="paste-continue" label={t('paste.continue')} onPress={proceed} />
      </ActionBar>
      {/* The page stays under the preview, and closes with it once the list is imported. */}
      <LeaveGuard when={focused && !isEmpty} />
    </>
  )
}
