import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Confirmation } from '@/components/overlays/Confirmation'
import { InfoDialog } from '@/components/overlays/InfoDialog'
import { BackupButtons } from '@/containers/Backup'
import type { Exam } from '@/domain/exams/exam'
import type { Plan } from '@/domain/graduation/plan'
import type { Foreseen } from '../hooks/useImport'
import { ImportEffect, LimitNotice } from './ImportEffect'

type Props = {
  recorded: readonly Exam[]
  plan: Plan
  outcome: Foreseen
  invalidCount: number
  onAccept: () => unknown
  onCancel: () => void
}

export function ReplacePrompt({ recorded, plan, outcome, invalidCount, onAccept, onCancel }: Props) {
  const { t } = useTranslation()
  const incoming = t('common.exams', { count: outcome.exams.length })

  if (outcome.limit) {
    return (
      <InfoDialog title={t('import.replace')} onClose={onCancel}>
        <LimitNotice outcome={outcome} />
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
      <AppText>
        {recorded.length > 0
          ? t('import.replaceText', { recorded: t('common.exams', { count: recorded.length }), incoming })
          : t('import.replaceEmpty', { incoming })}
      </AppText>
      {invalidCount > 0 && (
        <AppText color="error">{t('import.replaceInvalid', { count: invalidCount })}</AppText>
      )}
      <ImportEffect testID="replace-effect" before={recorded} after={outcome.exams} plan={plan} />
      {recorded.length > 0 && <BackupButtons first />}
    </Confirmation>
  )
}
