import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/basics/Button'
import { IconButton } from '@/components/basics/IconButton'
import { AppText } from '@/components/basics/AppText'
import { RadioField } from '@/components/form/RadioField'
import { DateInput } from '@/components/form/DateInput'
import { FormBody } from '@/components/form/FormBody'
import { Field } from '@/components/form/Field'
import { InputField } from '@/components/form/InputField'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { TitleBar } from '@/components/layout/TitleBar'
import { Confirmation } from '@/components/overlays/Confirmation'
import { COURSE_YEARS, type Exam, EXAM_TYPES, RESULT_KINDS } from '@/domain/exam'
import { hasLargeText } from '@/theme'
import { DeleteExamPrompt } from '../Deletion/DeleteExamPrompt'
import { CreditsField } from './components/CreditsField'
import { DraftEffect } from './components/DraftEffect'
import { GradeField } from './components/GradeField'
import { NameField } from './components/NameField'
import { useExamForm } from './hooks/useExamForm'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'

type Props = {
  /** The exam to edit, as it was when the form opened. Absent for a new one. */
  original?: Exam
  onSaved: (id: string) => void
  onBack: () => void
}

export function ExamForm({ original, onSaved, onBack }: Props) {
  const { t } = useTranslation()
  const { form, id, latestDay, save, saveAndRestart } = useExamForm(original)
  const guard = useLeaveGuard(form.dirty)
  const [deleting, setDeleting] = useState(false)
  const { draft, change } = form
  const saveAndLeave = () => save(() => guard.bypass(() => onSaved(id)))
  const date = { ...form.feedback('date'), label: t('form.date') }

  const deleteButton = original && (
    <IconButton
      testID="delete-exam"
      label={t('deletion.deleteExam')}
      icon="trash-outline"
      color="error"
      preventDoubleTap
      onPress={() => setDeleting(true)}
    />
  )

  // With large text it scrolls with the fields: two pinned rows would leave them no room above the keyboard.
  const addAnotherButton = !original && (
    <Button
      testID="save-and-add"
      look="tinted"
      label={t('form.saveAndAdd')}
      preventDoubleTap
      onPress={saveAndRestart}
      style={surfaces.growing}
    />
  )

  return (
    <>
      <TitleBar
        title={t(original ? 'form.editTitle' : 'form.newTitle')}
        onBack={onBack}
        action={deleteButton}
      />
      <FormBody focus={form.focus}>
        <NameField form={form} examId={id} autoFocus={!original} />
        <CreditsField form={form} />
        <RadioField
          field="resultKind"
          idPrefix="kind"
          label={t('form.resultKind')}
          values={RESULT_KINDS}
          labelOf={(kind) => t(`resultKind.${kind}`)}
          selected={draft.resultKind}
          onChoose={(resultKind) => change({ resultKind })}
        />
        {draft.resultKind === 'grade' && <GradeField form={form} onSubmit={saveAndLeave} />}
        <DraftEffect draft={draft} examId={id} />
        <Field {...date}>
          <DateInput
            {...date}
            day={draft.date}
            latestDay={latestDay}
            onChange={(day) => change({ date: day })}
          />
        </Field>
        <RadioField
          field="courseYear"
          label={t('form.courseYear')}
          values={COURSE_YEARS}
          labelOf={String}
          selected={draft.courseYear}
          onChoose={(courseYear) => change({ courseYear })}
        />
        <RadioField
          field="examType"
          label={t('form.examType')}
          values={EXAM_TYPES}
          labelOf={(type) => t(`examType.${type}`)}
          selected={draft.examType}
          onChoose={(examType) => change({ examType })}
        />
        <InputField {...form.typed('notes')} label={t('form.notes')} multiline style={styles.notes} />
        {hasLargeText && addAnotherButton}
      </FormBody>
      <ActionBar>
        {!hasLargeText && addAnotherButton}
        <Button
          testID="save-exam"
          label={t('common.save')}
          preventDoubleTap
          onPress={saveAndLeave}
          style={styles.save}
        />
      </ActionBar>

      {deleting && original && (
        <DeleteExamPrompt
          exam={original}
          onClose={() => setDeleting(false)}
          onDeleted={() => guard.bypass(onBack)}
        />
      )}
      {guard.asking && (
        <Confirmation
          title={t('form.leaveTitle')}
          acceptLabel={t('form.leave')}
          cancelLabel={t('form.stay')}
          onAccept={guard.leave}
          onCancel={guard.stay}
        >
          <AppText>{t('form.leaveText')}</AppText>
        </Confirmation>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notes: { height: 96, textAlignVertical: 'top' },
  save: { flexGrow: 6 }
})
