import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../basics/Button'
import { useSingleFlight } from '../basics/useSingleFlight'
import { Words } from '../basics/Words'
import { Entry } from '../form/Entry'
import { surfaces } from '../layout/surfaces'
import { Popup, PopupBody } from './Popup'

/** The same in every language. */
const CONFIRMING_WORD = 'DELETE'

type Props = {
  title: string
  children: ReactNode
  acceptLabel: string
  cancelLabel?: string
  /** For what cannot be undone: the button works only once the word is typed. */
  needsWord?: boolean
  onAccept: () => unknown
  onCancel: () => void
}

/** Asks before an action that destroys something. */
export function Confirmation(props: Props) {
  return (
    <Popup onDismiss={props.onCancel}>
      <Question {...props} />
    </Popup>
  )
}

function Question({ title, children, acceptLabel, cancelLabel, needsWord, onAccept, onCancel }: Props) {
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const accept = useSingleFlight(onAccept)
  const allowed = !needsWord || typed.trim() === CONFIRMING_WORD
  const instruction = t('common.typeToConfirm', { word: CONFIRMING_WORD })

  const actions = (
    <>
      <Button
        testID="confirm-cancel"
        look="bare"
        label={cancelLabel ?? t('common.cancel')}
        once
        onPress={onCancel}
        style={surfaces.growing}
      />
      <Button
        testID="confirm-accept"
        look="danger"
        label={acceptLabel}
        disabled={!allowed}
        once
        onPress={accept}
        style={surfaces.growing}
      />
    </>
  )

  return (
    <PopupBody title={title} actions={actions}>
      {children}
      {needsWord && (
        <>
          <Words font="label" color="textSecondary">
            {instruction}
          </Words>
          <Entry
            testID="confirm-word"
            aria-label={instruction}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => allowed && accept()}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </>
      )}
    </PopupBody>
  )
}
