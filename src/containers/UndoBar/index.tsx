import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { Announcement } from '@/components/feedback/Announcement'
import { showToast } from '@/components/overlays/Toasts'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { record, useRecord } from '@/store/record'
import type { UndoStep } from '@/store/undo'
import { colors, space, useTextWidth } from '@/theme'
import { UndoTimer } from './UndoTimer'

type Props = { onExamRestored?: (id: string) => void }

/** Names the latest deletion, move, import or restore. Each tap takes one back, until none is left. */
export function UndoBar(props: Props) {
  const steps = useRecord((state) => state.undoSteps)
  return steps.length > 0 && <Offer steps={steps} {...props} />
}

function Offer({ steps, onExamRestored }: Props & { steps: readonly UndoStep[] }) {
  const { t } = useTranslation()
  // Once it has been tapped, the offer waits until taking it succeeds.
  const [wanted, setWanted] = useState<UndoStep>()
  const flexBasis = useTextWidth(130)
  const step = steps.at(-1)!
  const { subject } = step
  const name = 'name' in subject ? subject.name : undefined
  const text = (part: 'title' | 'action' | 'done') => t(`undo.${subject.kind}.${part}`, { name })

  async function undo() {
    setWanted(step)
    const undone = await withErrorToast(record.undo(step))
    if (!undone) return
    if (!undone.result) return showToast('info', t('undo.tooLate'))
    showToast('success', text('done'))
    if ('id' in subject) onExamRestored?.(subject.id)
  }

  return (
    <View testID="undo-bar" style={styles.bar}>
      {wanted !== step && <UndoTimer steps={steps} />}
      <View style={[styles.text, { flexBasis }]}>
        <Announcement color="onPrimary" numberOfLines={2}>
          {text('title')}
        </Announcement>
        {steps.length > 1 && (
          <AppText font="meta" color="tintStrong">
            {t('undo.more', { count: steps.length - 1 })}
          </AppText>
        )}
      </View>
      <Tappable
        testID="undo-delete"
        accessibilityHint={text('title')}
        preventDoubleTap
        onPress={undo}
        style={styles.undo}
      >
        <AppText font="section" color="tintStrong">
          {text('action')}
        </AppText>
      </Tappable>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.gutter,
    paddingVertical: 2,
    backgroundColor: colors.text
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: space.tight },
  undo: { justifyContent: 'center', paddingHorizontal: space.gutter }
})
