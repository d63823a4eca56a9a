import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { RadioField } from '@/components/form/RadioField'
import { surfaces } from '@/components/layout/surfaces'
import { CreditsField } from '@/containers/shared/examFields/CreditsField'
import { DateField } from '@/containers/shared/examFields/DateField'
import { ExamTypeField } from '@/containers/shared/examFields/ExamTypeField'
import { latestDayFrom } from '@/domain/calendarDay'
import { COURSE_YEARS } from '@/domain/exams/exam'
import { unfilledColumns } from '@/domain/importing/apply/fillIn'
import { dayText } from '@/languages/dates'
import { missingColumnsText } from '@/languages/importText'
import type { AnswerProps } from '../answerProps'
import { useFillInDraft } from '../hooks/useFillInDraft'
import { Disclosure } from './Disclosure'
import { Panel } from './Panel'

/** Proposes one value for each column that the list lacks. */
export function FillInCard({ list: { missing }, answers, onAnswer }: AnswerProps) {
  const { t } = useTranslation()
  const form = useFillInDraft(missing, answers.fillIn)
  const [isChanging, setChanging] = useState(false)
  const { draft } = form
  const isAccepted = unfilledColumns(missing, answers.fillIn).length === 0
  const yearText = (year: typeof draft.courseYear) =>
    year === 'fromDates' ? t('import.fillIn.fromDates') : String(year)

  const values = (
    [
      ['credits', t('form.credits'), isAccepted && draft.credits],
      ['date', t('form.date'), dayText(t, draft.date)],
      ['course_year', t('form.courseYear'), yearText(draft.courseYear)],
      ['type', t('form.examType'), t(`examType.${draft.examType}`)]
    ] as const
  ).flatMap(([column, label, value]) =>
    value && missing.includes(column) ? [t('import.fillIn.value', { label, value })] : []
  )

  const accept = () =>
    form.submit(async (fillIn) => {
      Keyboard.dismiss()
      setChanging(false)
      onAnswer({ fillIn })
    })

  if (isAccepted && !isChanging)
    return (
      <Disclosure
        testID="import-filled"
        title={t('import.fillIn.filled')}
        lines={[values.join(' · ')]}
        onPress={() => setChanging(true)}
      />
    )

  return (
    <Panel testID="import-missing" tone={isChanging ? undefined : 'warningPanel'}>
      <AppText font="control" color="warning">
        {missingColumnsText(t, missing)}
      </AppText>
      <AppText font="meta" color="textSecondary">
        {t('import.fillIn.proposal')}
      </AppText>
      {missing.includes('credits') && (
        <CreditsField
          {...form.typed('credits')}
          onChoose={(credits) => form.change({ credits: String(credits) })}
        />
      )}
      {!isChanging && values.length > 0 && <AppText>{values.join('\n')}</AppText>}
      {isChanging && missing.includes('date') && (
        <DateField {...form.typed('date')} label={t('form.date')} latestDay={latestDayFrom(new Date())} />
      )}
      {isChanging && missing.includes('course_year') && (
        <RadioField
          field="courseYear"
          label={t('form.courseYear')}
          values={missing.includes('date') ? COURSE_YEARS : ['fromDates' as const, ...COURSE_YEARS]}
          labelOf={yearText}
          selected={draft.courseYear}
          onChoose={form.set.courseYear}
        />
      )}
      {isChanging && missing.includes('type') && (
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
          preventDoubleTap
          onPress={accept}
          style={surfaces.growing}
        />
      </View>
    </Panel>
  )
}
