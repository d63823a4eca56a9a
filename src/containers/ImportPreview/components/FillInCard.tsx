import { useState } from 'react'
import { Keyboard, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { RadioField } from '@/components/form/RadioField'
import { surfaces } from '@/components/layout/surfaces'
import { latestDayFrom } from '@/domain/calendarDay'
import { COURSE_YEARS, EXAM_TYPES, type ExamType } from '@/domain/exam'
import { useTranslation } from '@/hooks/useTranslation'
import { dayText } from '@/languages/dates'
import { missingColumnsText } from '@/languages/importText'
import { CreditsField } from '../../ExamForm/components/CreditsField'
import { DateField } from '../../ExamForm/components/DateField'
import type { AnswerProps } from '../answerProps'
import { useFillInDraft } from '../hooks/useFillInDraft'
import { Disclosure } from './Disclosure'
import { Panel } from './Panel'

/** Proposes one value for each column that the list lacks. */
export function FillInCard({ list: { missing, fillIn, unfilled }, onAnswer }: AnswerProps) {
  const { t } = useTranslation()
  const form = useFillInDraft(fillIn)
  const [isChanging, setChanging] = useState(false)
  const { draft } = form
  const isAccepted = unfilled.length === 0
  const yearText = (year: typeof draft.courseYear) =>
    year === 'fromDates' ? t('import.fillIn.fromDates') : String(year)
  const typeText = (type: ExamType) => t(`examType.${type}`)

  const values = (
    [
      ['credits', t('form.credits'), isAccepted && draft.credits],
      ['date', t('form.date'), dayText(draft.date)],
      ['course_year', t('form.courseYear'), yearText(draft.courseYear)],
      ['type', t('form.examType'), typeText(draft.examType)]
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
        {missingColumnsText(missing)}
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
        <DateField
          {...form.feedback('date')}
          label={t('form.date')}
          day={draft.date}
          latestDay={latestDayFrom(new Date())}
          onChange={form.setter('date')}
        />
      )}
      {isChanging && missing.includes('course_year') && (
        <RadioField
          field="courseYear"
          label={t('form.courseYear')}
          values={missing.includes('date') ? COURSE_YEARS : ['fromDates' as const, ...COURSE_YEARS]}
          labelOf={yearText}
          selected={draft.courseYear}
          onChoose={form.setter('courseYear')}
        />
      )}
      {isChanging && missing.includes('type') && (
        <RadioField
          field="examType"
          label={t('form.examType')}
          values={EXAM_TYPES}
          labelOf={typeText}
          selected={draft.examType}
          onChoose={form.setter('examType')}
        />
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
