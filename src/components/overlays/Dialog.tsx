import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { moveReaderTo } from '@/services/screenReader'
import { colors, radii, sizes, space } from '@/theme'
import { paperTheme } from '@/theme/paperTheme'
import { AppText } from '../basics/AppText'
import { Button, ButtonRow } from '../basics/Button'
import { Row, ScrollPage, surfaces } from '../layout/Boxes'
import { Inert } from '../layout/Inert'
import { KeyboardRoom } from '../layout/KeyboardRoom'
import { useOverlay } from './useOverlay'

type Props = {
  onDismiss: () => void
  /** At the top, its controls stay put when it grows. At the bottom it is a sheet. */
  position?: 'top' | 'bottom'
  children: ReactNode
}

/** It is open while it is mounted. The state of a text input belongs inside it, because a portal passes props on late. */
export function Dialog({ onDismiss, position, children }: Props) {
  const { t } = useTranslation()
  const { isCovered } = useOverlay(onDismiss)
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <Portal>
      <KeyboardRoom style={surfaces.fill}>
        <Inert when={isCovered} style={surfaces.fill}>
          <Modal
            visible
            theme={paperTheme}
            testID="dialog"
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.close')}
            style={[styles.area, position && styles[position]]}
            contentContainerStyle={[styles.dialog, position === 'bottom' && styles.sheet]}
          >
            {children}
          </Modal>
        </Inert>
      </KeyboardRoom>
    </Portal>
  )
}

type FrameProps = {
  title: string
  beside?: ReactNode
  footer: ReactNode
  style: ViewStyle
  children: ReactNode
}

export function DialogFrame({ title, beside, footer, style, children }: FrameProps) {
  const body = useRef<View>(null)
  const heading = useRef<View>(null)
  // A slow phone may take a while to lay the heading out, and its reader cannot move there before that.
  const [isReady, setIsReady] = useState(Platform.OS === 'web')
  // A phone's reader stops only on elements, and the body is a group of them.
  useEffect(
    () => (isReady ? moveReaderTo((Platform.OS === 'web' ? body : heading).current) : undefined),
    [isReady]
  )
  return (
    <View ref={body} role="dialog" aria-modal aria-label={title} tabIndex={-1} style={styles.body}>
      <ScrollPage contentContainerStyle={style}>
        <Row>
          <View
            ref={heading}
            accessible
            role="heading"
            onLayout={isReady ? undefined : () => setIsReady(true)}
            style={surfaces.fill}
          >
            <AppText font="pageTitle">{title}</AppText>
          </View>
          {beside}
        </Row>
        {children}
      </ScrollPage>
      {footer}
    </View>
  )
}

type BodyProps = { title: string; children: ReactNode }

export const DialogBody = ({ actions, ...body }: BodyProps & { actions: ReactNode }) => (
  <DialogFrame
    {...body}
    footer={<ButtonRow style={styles.actions}>{actions}</ButtonRow>}
    style={styles.content}
  />
)

export function InfoDialog({ onClose, ...body }: BodyProps & { onClose: () => void }) {
  const { t } = useTranslation()
  const close = <Button testID="close-working" look="tinted" label={t('common.close')} onPress={onClose} />
  return (
    <Dialog onDismiss={onClose}>
      <DialogBody {...body} actions={close} />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', padding: space.gutter },
  top: { justifyContent: 'flex-start', paddingTop: 3 * space.gutter },
  // The sheet keeps its own content clear of the home bar, in place of Paper's margin.
  bottom: { justifyContent: 'flex-end', padding: 0, paddingTop: 3 * space.gutter, marginBottom: 0 },
  sheet: { maxWidth: sizes.column, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card
  },
  body: { maxHeight: '100%', flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
  content: { padding: space.gutter, paddingBottom: space.tight, gap: space.medium },
  actions: { padding: space.gutter, paddingTop: space.card }
})
