import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/basics/IconButton'
import { LinkRow, RowDetail } from '@/components/basics/LinkRow'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { unmetDeadlines } from '@/domain/deadlines/progress'
import { deadlineTitle, standingText } from '@/languages/deadlineText'
import { record } from '@/store/record'

type Props = ReturnType<typeof unmetDeadlines> & { onOpen: () => void }

export function DeadlineRows({ running, over, onOpen }: Props) {
  const { t } = useTranslation()
  return (
    <>
      {over && (
        <LinkRow
          testID="missed-deadline"
          icon="alert-circle-outline"
          title={deadlineTitle(t, over.deadline)}
          onPress={onOpen}
          action={
            <IconButton
              testID="dismiss-deadline"
              label={t('deadlines.dismiss', { name: deadlineTitle(t, over.deadline) })}
              icon="close"
              color="textSecondary"
              size={18}
              preventDoubleTap
              onPress={() => withErrorToast(record.editDeadline(over.deadline.id, { dismissed: true }))}
            />
          }
        >
          <RowDetail color="warning">{standingText(t, over)}</RowDetail>
        </LinkRow>
      )}
      {running && (
        <LinkRow
          testID="open-deadlines"
          icon="flag-outline"
          title={deadlineTitle(t, running.deadline)}
          onPress={onOpen}
        >
          <RowDetail testID="next-deadline">{standingText(t, running)}</RowDetail>
        </LinkRow>
      )}
    </>
  )
}
