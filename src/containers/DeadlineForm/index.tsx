import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { DeleteButton } from '@/components/basics/DeleteButton'
import { DateField } from '@/components/form/DateField'
import { Field } from '@/components/form/Field'
import { FormBody } from '@/components/form/FormBody'
import { InputField } from '@/components/form/InputField'
import { OptionalDateField } from '@/components/form/OptionalDateField'
import { RangeInput } from '@/components/form/RangeInput'
import { Toggle } from '@/components/form/Toggle'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { LeaveConfirmation } from '@/components/overlays/LeaveConfirmation'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { LAST_DAY } from '@/domain/calendarDay'
import { type Deadline, DEADLINE_CREDITS_RANGE, STARTING_POINTS } from '@/domain/deadlines/deadline'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { deadlineTitle } from '@/languages/deadlineText'
import { record } from '@/store/record'
import { useDeadlineForm } from './useDeadlineForm'

type Props = {
  /** This is the deadline as it was when the form opened. It is absent for a new one. */
  original?: Deadline
  onBack: () => void
}

export function DeadlineForm({ original, onBack }: Props) {
  const { t } = useTranslation()
  const { form, nameOf, startFrom, save } = useDeadlineForm(original)
  const { bypass, ...guard } = useLeaveGuard(form.dirty)
  const leave = () => bypass(onBack)
  const credits = { ...form.typed('credits'), label: t('deadlines.credits') }

  const deleteButton = original && (
    <DeleteButton
      testID="delete-deadline"
      label={t('deadlines.delete')}
      onPress={async () =>
        (await withErrorToast(record.deleteDeadline(original.id, deadlineTitle(t, original)))) && leave()
      }
    />
  )

  return (
    <>
      <TitleBar title={t('deadlines.formTitle')} onBack={onBack} action={deleteButton} />
      <FormBody focus={form.focus}>
        {!original && (
          <Field field="startingPoint" label={t('deadlines.startFrom')}>
            <View role="group" aria-label={t('deadlines.startFrom')} style={surfaces.wrappingRow}>
              {STARTING_POINTS.map((point) => (
                <Button
                  key={point}
                  testID={`start-${point}`}
                  look="tinted"
                  label={nameOf(point)}
                  onPress={() => startFrom(point)}
                  style={surfaces.growing}
                />
              ))}
            </View>
          </Field>
        )}
        <Field field="credits" label={credits.label} error={credits.error} hint={t('deadlines.creditsHint')}>
          <RangeInput {...credits} range={DEADLINE_CREDITS_RANGE} />
        </Field>
        <DateField {...form.typed('by')} label={t('deadlines.by')} latestDay={LAST_DAY} />
        <OptionalDateField
          {...form.typed('from')}
          label={t('deadlines.from')}
          hint={t('deadlines.fromHint')}
        />
        <InputField {...form.typed('name')} label={t('deadlines.name')} autoCapitalize="sentences" />
        <Toggle
          testID="field-countsRecognised"
          label={t('deadlines.countsRecognised')}
          on={form.draft.countsRecognised}
          onChange={form.set.countsRecognised}
        />
      </FormBody>
      <ActionBar>
        <Button
          testID="save-deadline"
          label={t('common.save')}
          onPress={() => save(leave)}
          style={surfaces.growing}
        />
      </ActionBar>
      <LeaveConfirmation {...guard} save={save} />
    </>
  )
}
