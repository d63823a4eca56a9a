import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/Button'
import { LinkRow } from '@/components/basics/LinkRow'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { Progress, unmetDeadlines } from '@/domain/deadlines/progress'
import { deadlineTitle, standingText } from '@/languages/deadlineText'
import { record } from '@/store/record'

export function DeadlineRows({ running, over }: ReturnType<typeof unmetDeadlines>) {
  const { t } = useTranslation()
  const rowOf = ({ deadline }: Progress) => ({ title: deadlineTitle(t, deadline), to: 'Deadlines' }) as const
  const dismissButton = over && (
    <IconButton
      testID="dismiss-deadline"
      label={t('deadlines.dismiss', { name: deadlineTitle(t, over.deadline) })}
      icon="close"
      onPress={() => withErrorToast(record.editDeadline(over.deadline.id, { dismissed: true }))}
    />
  )
  return (
    <>
      {over && (
        <LinkRow {...rowOf(over)} testID="missed-deadline" icon="alert-circle-outline" action={dismissButton}>
          <Caption color="warning">{standingText(t, over)}</Caption>
        </LinkRow>
      )}
      {running && (
        <LinkRow {...rowOf(running)} testID="open-deadlines" icon="flag-outline">
          <Caption testID="next-deadline">{standingText(t, running)}</Caption>
        </LinkRow>
      )}
    </>
  )
}
