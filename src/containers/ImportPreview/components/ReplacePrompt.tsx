import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Confirmation } from '@/components/overlays/Confirmation'
import { InfoDialog } from '@/components/overlays/Dialog'
import { BackupButtons } from '@/containers/Backup'
import { EarlierVersionNote } from '@/containers/shared/record/EarlierVersionNote'
import { OnlyOpenDegree } from '@/containers/shared/record/openDegree'
import type { Degree } from '@/domain/degrees/degree'
import { firstNames } from '@/languages/sentence'
import type { Foreseen } from '../hooks/useImport'
import type { RowActions } from '../hooks/useListAnswers'
import { ImportEffect, LimitNotice } from './ImportEffect'
import { PlannedQuestion } from './RowAnswers'

type Props = {
  degree: Degree
  outcome: Foreseen
  invalidCount: number
  actions: RowActions
  onAccept: () => unknown
  onCancel: () => void
}

export function ReplacePrompt({ degree, outcome, invalidCount, actions, onAccept, onCancel }: Props) {
  const { t } = useTranslation()
  const [recorded, incoming] = [degree, outcome].map(({ exams }) =>
    t('common.exams', { count: exams.length })
  )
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
              name={question.planned.name}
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
      <AppText>{t('import.replaceText', { recorded, incoming })}</AppText>
      {invalidCount > 0 && (
        <AppText color="error">{t('import.replaceInvalid', { count: invalidCount })}</AppText>
      )}
      {(['notes', 'dates', 'attempts', 'exclusions'] as const)
        .filter((part) => outcome.erased[part].length > 0)
        .map((part) => (
          <AppText key={part} testID={`replace-erases-${part}`} color="error">
            {t(`import.erases.${part}`, {
              count: outcome.erased[part].length,
              names: firstNames(outcome.erased[part].map(({ name }) => name))
            })}
          </AppText>
        ))}
      <ImportEffect testID="replace-effect" before={degree} after={outcome.exams} />
      <EarlierVersionNote />
      <BackupButtons first />
    </Confirmation>
  )
}
