import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Icon } from '@/components/basics/Icon'
import { namesakesOf } from '@/domain/exams/examMatching'
import { canLink, doubtsOf, linkOf, replaceable, retakeOf, suggestionsOf } from '@/domain/saving/examEntry'
import { currentLink, type Link } from '@/domain/saving/link'
import { recordedWords } from '@/languages/plannedText'
import { sizes, space, useTextWidth } from '@/theme'
import type { EntryForm } from '../hooks/useEntryForm'
import { Suggestions } from './Suggestions'

function linkText(t: TFunction, { planned, replaced, creditsLeft }: Link, name: string) {
  const linked = replaced ?? planned
  if (!linked) return t('link.none')
  const naming = namesakesOf([linked], name).length > 0 ? 'sameName' : 'otherName'
  if (!replaced) return t(`link.${creditsLeft ? 'module' : 'passes'}.${naming}`, { name: linked.name })
  const replaces = t(`link.replaces.${naming}`, recordedWords(t, replaced))
  return planned ? `${replaces} ${t('link.removesPlanned')}` : replaces
}

type Props = { form: EntryForm; onChange: () => void }

/** Says which other exam Save will change, if any. With nothing to link to, there is no line. */
export function LinkLine({ form, onChange }: Props) {
  const { t } = useTranslation()
  const { draft, context } = form
  // With large text the buttons wrap under the words.
  const wordsStyle = [styles.words, { flexBasis: useTextWidth(120) }]
  const { target } = draft.linking
  const linked = target.replaced ?? target.planned
  const recorded = replaceable(draft, context).at(-1)
  if (!canLink(draft, context.original) || !(linked || recorded || context.planned.length > 0)) return null

  const [doubt] = doubtsOf(draft, context)
  const isBroken = !currentLink(context, target)
  const suggestions = suggestionsOf(draft, context)
  const warning = isBroken
    ? t('link.broken', { name: linked?.name })
    : doubt && t('link.question', { name: doubt.name })

  return (
    <View testID="exam-link" style={styles.lines}>
      <View style={styles.line}>
        {suggestions.length > 0 ? (
          <>
            {doubt && (
              <AppText font="meta" color="warning" style={styles.maybe}>
                {t('link.maybe')}
              </AppText>
            )}
            <View style={wordsStyle}>
              <Suggestions exams={suggestions} onChoose={form.suggest} />
            </View>
          </>
        ) : (
          <>
            <Icon
              name={isBroken ? 'alert-circle' : doubt ? 'help-circle' : linked ? 'link' : 'add'}
              color={warning ? 'warning' : linked ? 'primary' : 'textSecondary'}
              size={18}
            />
            <AppText font="meta" color={warning ? 'warning' : 'textSecondary'} style={wordsStyle}>
              {warning ?? linkText(t, linkOf(draft, context.original), draft.name)}
            </AppText>
            {doubt && (
              <Button
                testID="link-yes"
                look="bare"
                label={t('link.yes')}
                accessibilityHint={warning}
                onPress={() => form.chooseLink({ planned: doubt })}
                style={styles.button}
              />
            )}
          </>
        )}
        <Button
          testID="link-change"
          look="bare"
          label={t('link.change')}
          accessibilityHint={t('link.title')}
          onPress={onChange}
          style={styles.button}
        />
      </View>
      {recorded && !target.replaced && (
        <View style={styles.line}>
          <Icon name="repeat" color="textSecondary" size={18} />
          <AppText font="meta" color="textSecondary" style={wordsStyle}>
            {t('link.recorded', recordedWords(t, recorded))}
          </AppText>
          <Button
            testID="link-replace"
            look="bare"
            label={t('link.replace')}
            onPress={() => form.chooseLink(retakeOf(recorded, draft, context))}
            style={styles.button}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // The buttons' targets reach into the form's spacing.
  lines: { marginVertical: -space.tight },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.choices
  },
  words: { flexGrow: 1, flexShrink: 1 },
  maybe: { flexShrink: 0 },
  button: { minHeight: sizes.touch, paddingHorizontal: space.tight }
})
