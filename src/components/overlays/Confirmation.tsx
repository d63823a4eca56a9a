import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../basics/AppText'
import { Button } from '../basics/Button'
import { Announcement } from '../feedback/Announcement'
import { Input } from '../form/Input'
import { Dialog, DialogBody } from './Dialog'

/** It is accepted in every language, beside the language's own word. */
const CONFIRMING_WORD = 'DELETE'

export type ConfirmationProps = {
  title: string
  text?: string
  children?: ReactNode
  acceptLabel: string
  cancelLabel?: string
  /** Set it for what cannot be undone: the button then works only once the word is typed. */
  needsWord?: boolean
  /** Set it for an action that destroys nothing, so that its button is not red. */
  harmless?: boolean
  position?: 'top'
  otherAction?: ReactNode
  onAccept: () => unknown
  onCancel: () => void
}

export function Confirmation(props: ConfirmationProps) {
  return (
    <Dialog position={props.position} onDismiss={props.onCancel}>
      <Question {...props} />
    </Dialog>
  )
}

/** It is a component of its own, so that the typed word's state is inside the `Dialog`. */
function Question(props: ConfirmationProps) {
  const { title, children, acceptLabel, cancelLabel, needsWord, harmless, onAccept, onCancel } = props
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const ownWord = t('common.confirmingWord')
  const word = [ownWord, CONFIRMING_WORD].find((accepted) => accepted === typed.trim().toUpperCase())
  const allowed = !needsWord || typed.trim() === word
  const miscased = !allowed && word !== undefined
  const instruction = t('common.typeToConfirm', { word: ownWord })

  const look = harmless ? 'filled' : 'danger'
  const actions = (
    <>
      <Button
        testID="confirm-cancel"
        look="bare"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
      <Button
        testID="confirm-accept"
        look={look}
        label={acceptLabel}
        disabled={!allowed}
        onPress={onAccept}
      />
      {props.otherAction}
    </>
  )

  return (
    <DialogBody title={title} actions={actions}>
      {children}
      {props.text && <AppText>{props.text}</AppText>}
      {needsWord && (
        <>
          <AppText font="label" color="textSecondary">
            {instruction}
          </AppText>
          <Input
            testID="confirm-word"
            aria-label={instruction}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => allowed && onAccept()}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
          {miscased && (
            <Announcement testID="confirm-hint" color="warning">
              {t('common.useCapitals', { word })}
            </Announcement>
          )}
        </>
      )}
    </DialogBody>
  )
}
