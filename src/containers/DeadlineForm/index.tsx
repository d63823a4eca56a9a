import { useTranslation } from 'react-i18next'
import { Button, ButtonRow, DeleteButton } from '@/components/basics/Button'
import { DateField, OptionalDateField } from '@/components/form/DateField'
import { Field } from '@/components/form/Field'
import { Form } from '@/components/form/Form'
import { InputField } from '@/components/form/InputField'
import { Toggle } from '@/components/form/Toggle'
import { TitleBar } from '@/components/layout/TitleBar'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { dayOf, LAST_DAY } from '@/domain/calendarDay'
import {
  type Deadline,
  DEADLINE_CREDITS_RANGE,
  STARTING_POINTS,
  type StartingPoint,
  usualDays
} from '@/domain/deadlines/deadline'
import { useClosePage } from '@/hooks/useLeaveGuard'
import { deadlineTitle } from '@/languages/deadlineText'
import { record } from '@/store/record'
import { useDeadlineForm } from './useDeadlineForm'

export function DeadlineForm({ original }: { original?: Deadline }) {
  const { t } = useTranslation()
  const form = useDeadlineForm(original)
  const close = useClosePage()
  const nameOf = (point: StartingPoint) => t(`deadlines.startingPoint.${point}`)

  function startFrom(point: StartingPoint) {
    const { from, by } = usualDays(point, dayOf(new Date()))
    const { name, credits } = form.draft
    const isOwnName = name !== '' && !STARTING_POINTS.some((other) => nameOf(other) === name)
    form.change({ from: from ?? '', by, name: isOwnName ? name : nameOf(point) })
    if (credits === '') form.focus.moveTo('credits')
  }

  async function remove(deadline: Deadline) {
    if (await withErrorToast(record.deleteDeadline(deadline.id, deadlineTitle(t, deadline)))) close()
  }

  const deleteButton = original && (
    <DeleteButton testID="delete-deadline" label={t('deadlines.delete')} onPress={() => remove(original)} />
  )

  return (
    <>
      <TitleBar title={t('deadlines.formTitle')} action={deleteButton} />
      <Form {...form} saveID="save-deadline">
        {!original && (
          <Field field="startingPoint" label={t('deadlines.startFrom')}>
            <ButtonRow role="group" aria-label={t('deadlines.startFrom')}>
              {STARTING_POINTS.map((point) => (
                <Button
                  key={point}
                  testID={`start-${point}`}
                  look="tinted"
                  label={nameOf(point)}
                  onPress={() => startFrom(point)}
                />
              ))}
            </ButtonRow>
          </Field>
        )}
        <InputField
          {...form.typed('credits')}
          label={t('deadlines.credits')}
          hint={t('deadlines.creditsHint')}
          range={DEADLINE_CREDITS_RANGE}
        />
        <DateField {...form.typed('by')} label={t('deadlines.by')} latestDay={LAST_DAY} />
        <OptionalDateField
          {...form.typed('from')}
          label={t('deadlines.from')}
          hint={t('deadlines.fromHint')}
        />
        <InputField {...form.typed('name')} label={t('deadlines.name')} />
        <Toggle {...form.switched('countsRecognised')} label={t('deadlines.countsRecognised')} />
      </Form>
    </>
  )
}
