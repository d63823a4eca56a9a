import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { DeleteButton } from '@/components/basics/DeleteButton'
import { DateField } from '@/components/form/DateField'
import { Field } from '@/components/form/Field'
import { FormBody } from '@/components/form/FormBody'
import { RangeInput } from '@/components/form/RangeInput'
import { Toggle } from '@/components/form/Toggle'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { latestDayFrom, noonOf } from '@/domain/calendarDay'
import type { Degree } from '@/domain/degrees/degree'
import { type Finish, MARK_RANGE } from '@/domain/degrees/finish'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useToday } from '@/hooks/useToday'
import { degreeName } from '@/languages/degreeText'
import { record } from '@/store/record'
import { DeleteDegreePrompt } from './DeleteDegreePrompt'
import { allowsLode, useFinishForm } from './useFinishForm'

/** The degrees are as they were when the form opened. */
type Props = { degree: Degree; degrees: readonly Degree[]; onBack: () => void }

/** Marks a degree as finished, or deletes it. */
export function DegreeForm({ degree, degrees, onBack }: Props) {
  const { t } = useTranslation()
  const { finished } = degree.plan
  const form = useFinishForm(finished)
  const { bypass, ...guard } = useLeaveGuard(form.dirty)
  const [deleting, setDeleting] = useState(false)
  const latestDay = latestDayFrom(noonOf(useToday()))
  const name = degrees.length > 1 ? degreeName(t, degrees, degree.id) : undefined
  const mark = { ...form.typed('mark'), label: t('degrees.mark') }

  async function save(finish: Finish | null, leave = onBack) {
    const done = t(finish ? 'degrees.finished' : 'degrees.unfinished')
    if (await withErrorToast(record.finishDegree(degree.id, finish), done)) bypass(leave)
  }

  const deleteButton = name && (
    <DeleteButton testID="delete-degree" label={t('degrees.delete')} onPress={() => setDeleting(true)} />
  )

  return (
    <>
      <TitleBar title={t('degrees.formTitle')} onBack={onBack} action={deleteButton} />
      <FormBody focus={form.focus}>
        {name && <AppText font="rowTitle">{name}</AppText>}
        <AppText color="textSecondary">{t('degrees.finishText')}</AppText>
        <Field field="mark" label={mark.label} error={mark.error}>
          <View style={[surfaces.wrappingRow, styles.row]}>
            <RangeInput {...mark} range={MARK_RANGE} />
            {allowsLode(form.draft) && (
              <Toggle
                testID="field-lode"
                label={t('form.lode')}
                on={form.draft.lode}
                onChange={form.set.lode}
              />
            )}
          </View>
        </Field>
        <DateField {...form.typed('date')} label={t('degrees.date')} latestDay={latestDay} />
        {finished && (
          <Button
            testID="degree-unfinish"
            look="bare"
            label={t('degrees.unfinish')}
            onPress={() => save(null)}
          />
        )}
      </FormBody>
      <ActionBar>
        <Button
          testID="save-finish"
          label={t(finished ? 'common.save' : 'degrees.finish')}
          onPress={() => form.submit(save)}
          style={surfaces.growing}
        />
      </ActionBar>
      {deleting && name && (
        <DeleteDegreePrompt
          degree={degree}
          name={name}
          onClose={() => setDeleting(false)}
          onDeleted={() => bypass(onBack)}
        />
      )}
      <LeaveConfirmation {...guard} save={(leave) => form.submit((finish) => save(finish, leave))} />
    </>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' }
})
