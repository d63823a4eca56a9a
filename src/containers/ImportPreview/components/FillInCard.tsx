import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { OptionalDateField } from '@/components/form/OptionalDateField'
import { RadioField } from '@/components/form/RadioField'
import { surfaces } from '@/components/layout/surfaces'
import { CreditsField } from '@/containers/shared/examFields/CreditsField'
import { ExamTypeField } from '@/containers/shared/examFields/ExamTypeField'
import { COURSE_YEARS } from '@/domain/exams/exam'
import { dayText } from '@/languages/dates'
import { missingColumnsText, undatedText } from '@/languages/importText'
import type { AnswerProps } from '../answerProps'
import { useFillInDraft } from '../hooks/useFillInDraft'
import { Disclosure } from './Disclosure'
import { Panel } from './Panel'

type Props = AnswerProps & {
  /** Told while the card shows values that do not apply yet. */
  onDrafting: (isDrafting: boolean) => void
}

/** One value for each column that the list lacks: proposed while rows wait for it, and else shown as applied. */
export function FillInCard({ list, onAnswer, onDrafting }: Props) {
  const { t } = useTranslation()
  const { fillIn, missing, unfilled } = list
  const form = useFillInDraft(fillIn)
  const [isChanging, setChanging] = useState(false)
  useEffect(() => {
    onDrafting(isChanging)
    return () => onDrafting(false)
  }, [isChanging, onDrafting])
  const { draft } = form
  const isAccepted = unfilled.length === 0
  const isForAll = missing.filter((column) => column in fillIn).length === Object.keys(fillIn).length
  const lacking = unfilled.filter((column) => missing.includes(column))
  const gaps = [
    lacking.length > 0 && missingColumnsText(t, lacking, list.hasOwnTitles),
    undatedText(t, list)
  ].filter(Boolean)
  const yearText = (year: typeof draft.courseYear) =>
    year === 'fromDates' ? t('import.fillIn.fromDates') : String(year)

  const dateLabel = t(isForAll ? 'form.date' : 'import.fillIn.missingDate')
  const values = (
    [
      ['credits', t('form.credits'), isAccepted && draft.credits],
      ['date', dateLabel, draft.date ? dayText(t, draft.date) : t('import.fillIn.unknownDate')],
      ['course_year', t('form.courseYear'), yearText(draft.courseYear)],
      ['type', t('form.examType'), t(`examType.${draft.examType}`)]
    ] as const
  ).flatMap(([column, label, value]) =>
    value && column in fillIn ? [t('import.fillIn.value', { label, value })] : []
  )

  const accept = () =>
    form.submit(async (accepted) => {
      Keyboard.dismiss()
      setChanging(false)
      onAnswer({ fillIn: accepted })
    })

  if (isAccepted && !isChanging)
    return (
      values.length > 0 && (
        <Disclosure
          testID="import-filled"
          title={t(isForAll ? 'import.fillIn.filled' : 'import.fillIn.filledGaps')}
          lines={[values.join(' · ')]}
          onPress={() => setChanging(true)}
        />
      )
    )

  return (
    <Panel testID="import-missing" tone={isChanging ? undefined : 'warningPanel'}>
      {gaps.length > 0 && (
        <AppText font="control" color="warning">
          {gaps.join(' ')}
        </AppText>
      )}
      <AppText font="meta" color="textSecondary">
        {t('import.fillIn.proposal')}
      </AppText>
      {'credits' in fillIn && (
        <CreditsField
          {...form.typed('credits')}
          onChoose={(credits) => form.change({ credits: String(credits) })}
        />
      )}
      {!isChanging && values.length > 0 && <AppText>{values.join('\n')}</AppText>}
      {isChanging && 'date' in fillIn && (
        <OptionalDateField {...form.typed('date')} label={dateLabel} hint={t('import.fillIn.dateHint')} />
      )}
      {isChanging && 'course_year' in fillIn && (
        <RadioField
          field="courseYear"
          label={t('form.courseYear')}
          values={missing.includes('date') ? COURSE_YEARS : ['fromDates' as const, ...COURSE_YEARS]}
          labelOf={yearText}
          selected={draft.courseYear}
          onChoose={form.set.courseYear}
        />
      )}
      {isChanging && 'type' in fillIn && (
        <ExamTypeField selected={draft.examType} onChoose={form.set.examType} />
      )}
      <View style={surfaces.wrappingRow}>
        {!isChanging && values.length > 0 && (
          <Button
            testID="import-fill-change"
            look="bare"
            label={t('import.change')}
            onPress={() => setChanging(true)}
            style={surfaces.growing}
          />
        )}
        <Button
          testID="import-fill-in"
          label={t('import.fillIn.accept')}
          onPress={accept}
          style={surfaces.growing}
        />
      </View>
    </Panel>
  )
}
