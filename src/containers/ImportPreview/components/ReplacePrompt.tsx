import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Confirmation } from '@/components/overlays/Confirmation'
import { InfoDialog } from '@/components/overlays/InfoDialog'
import { BackupButtons } from '@/containers/Backup'
import { EarlierVersionNote } from '@/containers/shared/record/EarlierVersionNote'
import { OnlyOpenDegree } from '@/containers/shared/record/OnlyOpenDegree'
import type { Exam } from '@/domain/exams/exam'
import type { Plan } from '@/domain/graduation/plan'
import { erasedText } from '@/languages/importText'
import type { Foreseen } from '../hooks/useImport'
import type { RowActions } from '../hooks/useListAnswers'
import { ImportEffect, LimitNotice } from './ImportEffect'
import { PlannedQuestion } from './RowAnswers'

type Props = {
  recorded: readonly Exam[]
  plan: Plan
  outcome: Foreseen
  invalidCount: number
  actions: RowActions
  onAccept: () => unknown
  onCancel: () => void
}

export function ReplacePrompt({ recorded, plan, outcome, invalidCount, actions, onAccept, onCancel }: Props) {
  const { t } = useTranslation()
  const incoming = t('common.exams', { count: outcome.exams.length })
  // Replacing can raise questions about the plan that Append does not, and which no row shows.
  const open = outcome.planQuestions.filter(({ line }) => outcome.unanswered.includes(line))

  if (outcome.limit) {
    return (
      <InfoDialog title={t('import.replace')} onClose={onCancel}>
        <LimitNotice outcome={outcome} />
      </InfoDialog>
    )
  }

  if (open.length > 0) {
    return (
      <InfoDialog title={t('import.group.maybePlanned')} onClose={onCancel}>
        {open.map((question) => (
          <Fragment key={question.line}>
            <AppText font="rowTitle">{question.name}</AppText>
            <PlannedQuestion
              planned={question.planned}
              preventDoubleTap
              onChoose={(answer) => actions.answerForPlan([question], answer)}
            />
          </Fragment>
        ))}
      </InfoDialog>
    )
  }

  return (
    <Confirmation
      title={t('import.replaceTitle')}
      acceptLabel={t('import.replace')}
      onAccept={onAccept}
      onCancel={onCancel}
    >
      <OnlyOpenDegree />
      <AppText>
        {t('import.replaceText', { recorded: t('common.exams', { count: recorded.length }), incoming })}
      </AppText>
      {invalidCount > 0 && (
        <AppText color="error">{t('import.replaceInvalid', { count: invalidCount })}</AppText>
      )}
      {(['notes', 'dates', 'attempts', 'exclusions'] as const)
        .filter((part) => outcome.erased[part].length > 0)
        .map((part) => (
          <AppText key={part} testID={`replace-erases-${part}`} color="error">
            {erasedText(t, part, outcome.erased[part])}
          </AppText>
        ))}
      <ImportEffect testID="replace-effect" before={recorded} after={outcome.exams} plan={plan} />
      <EarlierVersionNote />
      <BackupButtons first />
    </Confirmation>
  )
}
