import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { Button, type ButtonProps } from '@/components/basics/Button'
import { Icon } from '@/components/basics/Icon'
import { Cell, surfaces } from '@/components/layout/Boxes'
import { namesakesOf } from '@/domain/exams/examMatching'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { canLink, doubtsOf, linkOf, replaceable, retakeOf } from '@/domain/saving/examEntry'
import { currentLink, type Link } from '@/domain/saving/link'
import { recordedWords } from '@/languages/plannedText'
import { sizes, space } from '@/theme'
import type { EntryForm } from '../hooks/useEntryForm'
import { Suggestions } from './Suggestions'

const WORDS_WIDTH = 120

function linkText(t: TFunction, { planned, replaced, creditsLeft }: Link, name: string) {
  const linked = replaced ?? planned
  if (!linked) return t('link.none')
  const naming = namesakesOf([linked], name).length > 0 ? 'sameName' : 'otherName'
  if (!replaced) return t(`link.${creditsLeft ? 'module' : 'passes'}.${naming}`, { name: linked.name })
  const replaces = t(`link.replaces.${naming}`, recordedWords(t, replaced))
  return planned ? `${replaces} ${t('link.removesPlanned')}` : replaces
}

type Props = { form: EntryForm; suggestions: readonly PlannedExam[]; onChange: () => void }

/** Says which other exam Save will change, if any. With nothing to link to, there is no line. */
export function LinkLine({ form, suggestions, onChange }: Props) {
  const { t } = useTranslation()
  const { draft, context } = form
  const { target } = draft.linking
  const linked = target.replaced ?? target.planned
  const recorded = replaceable(draft, context).at(-1)
  if (!canLink(draft, context.original) || !(linked || recorded || context.planned.length > 0)) return null

  const [doubt] = doubtsOf(draft, context)
  const isBroken = !currentLink(context, target)
  const warning = isBroken
    ? t('link.broken', { name: linked?.name })
    : doubt && t('link.question', { name: doubt.name })

  const icon = isBroken ? 'alert-circle' : doubt ? 'help-circle' : linked ? 'link' : 'add'
  const isSuggesting = suggestions.length > 0

  return (
    <View testID="exam-link" style={styles.lines}>
      <View style={[surfaces.trailing, styles.line]}>
        {isSuggesting && doubt && <Caption color="warning">{t('link.maybe')}</Caption>}
        {!isSuggesting && <Icon name={icon} color={warning ? 'warning' : linked && 'primary'} size={18} />}
        <Cell width={WORDS_WIDTH}>
          {isSuggesting ? (
            <Suggestions exams={suggestions} onChoose={form.suggest} />
          ) : (
            <Caption color={warning ? 'warning' : 'textSecondary'}>
              {warning ?? linkText(t, linkOf(draft, context.original), draft.name)}
            </Caption>
          )}
        </Cell>
        {!isSuggesting && doubt && (
          <LineButton
            testID="link-yes"
            label={t('link.yes')}
            accessibilityHint={warning}
            onPress={() => form.chooseLink({ planned: doubt })}
          />
        )}
        <LineButton
          testID="link-change"
          label={t('link.change')}
          accessibilityHint={t('link.title')}
          onPress={onChange}
        />
      </View>
      {recorded && !target.replaced && (
        <View style={[surfaces.trailing, styles.line]}>
          <Icon name="repeat" size={18} />
          <Cell width={WORDS_WIDTH}>
            <Caption>{t('link.recorded', recordedWords(t, recorded))}</Caption>
          </Cell>
          <LineButton
            testID="link-replace"
            label={t('link.replace')}
            onPress={() => form.chooseLink(retakeOf(recorded, draft, context))}
          />
        </View>
      )}
    </View>
  )
}

const LineButton = (button: ButtonProps) => <Button {...button} look="bare" style={styles.button} />

const styles = StyleSheet.create({
  // The buttons' targets reach into the form's spacing.
  lines: { marginVertical: -space.tight },
  line: { columnGap: space.choices },
  button: { minHeight: sizes.touch, paddingHorizontal: space.tight }
})
