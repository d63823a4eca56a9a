import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { Button, ButtonRow } from '@/components/basics/Button'
import { ListItem } from '@/components/basics/ListItem'
import { OptionalDateField } from '@/components/form/DateField'
import { RadioField } from '@/components/form/RadioGroup'
import { Panel } from '@/components/layout/Boxes'
import { ExamTypeField } from '@/containers/shared/examFields/CourseFields'
import { CreditsField } from '@/containers/shared/examFields/CreditsField'
import { COURSE_YEARS } from '@/domain/exams/exam'
import { dayText } from '@/languages/dates'
import { missingColumnsText, undatedText } from '@/languages/importText'
import { joinSentences } from '@/languages/sentence'
import { useFillInDraft } from '../hooks/useFillInDraft'
import type { AnswerProps } from '../hooks/useListAnswers'

type Props = AnswerProps & {
  /** The preview holds Append back while the card shows values that do not apply yet. */
  onDrafting: (isDrafting: boolean) => void
}

/** Proposes one value for each column that the list lacks, and shows the values as applied once no row waits for them. */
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
  const gaps = joinSentences(
    lacking.length > 0 && missingColumnsText(t, lacking, list.hasOwnTitles),
    undatedText(t, list)
  )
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
        <ListItem
          trailing="chevron-forward"
          testID="import-filled"
          title={t(isForAll ? 'import.fillIn.filled' : 'import.fillIn.filledGaps')}
          detail={values.join(' · ')}
          onPress={() => setChanging(true)}
        />
      )
    )

  return (
    <Panel
      testID="import-missing"
      tone={isChanging ? 'card' : 'warningPanel'}
      style={isChanging && { paddingHorizontal: 0 }}
    >
      {gaps !== '' && (
        <AppText font="control" color="warning">
          {gaps}
        </AppText>
      )}
      <Caption>{t('import.fillIn.proposal')}</Caption>
      {'credits' in fillIn && <CreditsField {...form.typed('credits')} />}
      {!isChanging && values.length > 0 && <AppText>{values.join('\n')}</AppText>}
      {isChanging && 'date' in fillIn && (
        <OptionalDateField {...form.typed('date')} label={dateLabel} hint={t('import.fillIn.dateHint')} />
      )}
      {isChanging && 'course_year' in fillIn && (
        <RadioField
          {...form.chosen('courseYear')}
          label={t('form.courseYear')}
          values={missing.includes('date') ? COURSE_YEARS : ['fromDates' as const, ...COURSE_YEARS]}
          labelOf={yearText}
        />
      )}
      {isChanging && 'type' in fillIn && <ExamTypeField {...form.chosen('examType')} />}
      <ButtonRow>
        {!isChanging && values.length > 0 && (
          <Button
            testID="import-fill-change"
            look="bare"
            label={t('import.change')}
            onPress={() => setChanging(true)}
          />
        )}
        <Button testID="import-fill-in" label={t('import.fillIn.accept')} onPress={accept} />
      </ButtonRow>
    </Panel>
  )
}
