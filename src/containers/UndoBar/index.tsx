import type { TFunction } from 'i18next'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { Announcement } from '@/components/feedback/Announcement'
import { Cell, surfaces } from '@/components/layout/Boxes'
import { ToastFloor } from '@/components/layout/FootBars'
import { showToast } from '@/components/overlays/Toasts'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { record, useRecord } from '@/store/record'
import type { UndoStep } from '@/store/undo'
import { colors, space } from '@/theme'
import { UndoTimer } from './UndoTimer'

type Props = { onExamRestored?: (id: string) => void }

/** Names the latest deletion, move, import or restore. Each tap takes one back, until none is left. */
export function UndoBar(props: Props) {
  const steps = useRecord((state) => state.undoSteps)
  return steps.length > 0 && <Offer steps={steps} {...props} />
}

type Part = 'title' | 'action' | 'done'

const undoText = (t: TFunction, { subject }: UndoStep, part: Part) =>
  t(`undo.${subject.kind}.${part}`, { name: 'name' in subject ? subject.name : undefined })

function Offer({ steps, onExamRestored }: Props & { steps: readonly UndoStep[] }) {
  const { t } = useTranslation()
  // Once it has been tapped, the offer waits until taking it succeeds.
  const [wanted, setWanted] = useState<UndoStep>()
  const step = steps.at(-1)!
  const text = (part: Part) => undoText(t, step, part)
  // A second tap may come before the first is stored, and is meant for the step before it.
  const running = useRef(new Set<UndoStep>())

  async function undo() {
    const next = steps.filter((other) => !running.current.has(other)).at(-1)
    if (!next) return
    running.current.add(next)
    setWanted(next)
    const undone = await withErrorToast(record.undo(next))
    if (!undone) return void running.current.delete(next)
    if (!undone.result) return showToast('info', t('undo.tooLate'))
    showToast('success', undoText(t, next, 'done'))
    if ('id' in next.subject) onExamRestored?.(next.subject.id)
  }

  return (
    <ToastFloor testID="undo-bar" style={[surfaces.trailing, styles.bar]}>
      {wanted !== step && <UndoTimer steps={steps} />}
      <Cell width={130} style={styles.text}>
        <Announcement font="body" color="onPrimary" numberOfLines={2}>
          {text('title')}
        </Announcement>
        {steps.length > 1 && (
          <Caption color="tintStrong">{t('undo.more', { count: steps.length - 1 })}</Caption>
        )}
      </Cell>
      <Tappable
        testID="undo-delete"
        accessibilityHint={text('title')}
        allowDoubleTap={steps.length > 1}
        onPress={() => void undo()}
        style={styles.undo}
      >
        <AppText font="section" color="tintStrong">
          {text('action')}
        </AppText>
      </Tappable>
    </ToastFloor>
  )
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.gutter, paddingVertical: 2, backgroundColor: colors.text },
  text: { paddingVertical: space.tight },
  undo: { justifyContent: 'center', paddingHorizontal: space.gutter }
})
