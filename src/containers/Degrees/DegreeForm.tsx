import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button, DeleteButton } from '@/components/basics/Button'
import { DateField } from '@/components/form/DateField'
import { Form } from '@/components/form/Form'
import { InputField } from '@/components/form/InputField'
import { Toggle } from '@/components/form/Toggle'
import { TitleBar } from '@/components/layout/TitleBar'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { Degree } from '@/domain/degrees/degree'
import { type Finish, MARK_RANGE } from '@/domain/degrees/finish'
import { useClosePage } from '@/hooks/useLeaveGuard'
import { degreeName } from '@/languages/degreeText'
import { record } from '@/store/record'
import { DeleteDegreePrompt } from './DeleteDegreePrompt'
import { isTopMark, useFinishForm } from './useFinishForm'

/** Marks a degree as finished, or deletes it. The degrees are as they were when the form opened. */
export function DegreeForm({ degree, degrees }: { degree: Degree; degrees: readonly Degree[] }) {
  const { t } = useTranslation()
  const { finished } = degree.plan
  const store = (finish: Finish | null) =>
    withErrorToast(
      record.finishDegree(degree.id, finish),
      t(finish ? 'degrees.finished' : 'degrees.unfinished')
    )
  const form = useFinishForm(finished, store)
  const close = useClosePage()
  const [deleting, setDeleting] = useState(false)
  const name = degrees.length > 1 && degreeName(t, degrees, degree.id)
  const reopen = async () => (await store(null)) && close()

  const deleteButton = name && (
    <DeleteButton testID="delete-degree" label={t('degrees.delete')} onPress={() => setDeleting(true)} />
  )

  return (
    <>
      <TitleBar title={t('degrees.formTitle')} action={deleteButton} />
      <Form {...form} saveID="save-finish" saveLabel={finished ? undefined : t('degrees.finish')}>
        {name && <AppText font="rowTitle">{name}</AppText>}
        <AppText color="textSecondary">{t('degrees.finishText')}</AppText>
        <InputField {...form.typed('mark')} label={t('degrees.mark')} range={MARK_RANGE}>
          {isTopMark(form.draft) && <Toggle {...form.switched('lode')} label={t('form.lode')} />}
        </InputField>
        <DateField {...form.typed('date')} label={t('degrees.date')} />
        {finished && (
          <Button testID="degree-unfinish" look="bare" label={t('degrees.unfinish')} onPress={reopen} />
        )}
      </Form>
      {deleting && name && (
        <DeleteDegreePrompt degree={degree} name={name} onClose={() => setDeleting(false)} onDone={close} />
      )}
    </>
  )
}
