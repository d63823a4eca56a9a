import type { ParseKeys } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TitleBar } from '@/components/layout/TitleBar'
import { type MenuAction, OverflowMenu } from '@/components/overlays/OverflowMenu'
import { backupAction } from '@/containers/Backup'
import { DeleteAllPlannedPrompt, DeleteAllPrompt } from '@/containers/Deletion'
import { examsFileStem, exportText } from '@/containers/shared/record/fileTransfer'
import { useListSources } from '@/containers/shared/record/useListSources'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { exportExams } from '@/domain/importing/csvExport'
import { DESTINATIONS } from '@/services/files'
import { currentRecord, record, useRecord } from '@/store/record'

type Props = { isPassed: boolean; isGrouped: boolean; onOpenMenu: () => void }

export function ExamsTitleBar({ isPassed, isGrouped, onOpenMenu }: Props) {
  const { t } = useTranslation()
  const sources = useListSources()
  const isEmpty = useRecord((state) => state.exams.length === 0)
  const hasPlanned = useRecord((state) => state.plan.planned.length > 0)
  const { damaged, awaitsCopy, unreadable } = useRecord((state) => state.storageStatus)
  const [deletingAll, setDeletingAll] = useState(false)
  const whyNot = (noExams: ParseKeys) =>
    t(awaitsCopy || unreadable.length > 0 ? 'storage.unreadable.other' : noExams)
  const Prompt = isPassed ? DeleteAllPrompt : DeleteAllPlannedPrompt

  // Each segment deletes only what it shows.
  const canDelete = isPassed ? !isEmpty || damaged.includes('exams') : hasPlanned
  // Another browser tab may have left nothing to ask about.
  if (deletingAll && !canDelete) setDeletingAll(false)
  const deletion: MenuAction = {
    testID: isPassed ? 'menu-delete-all' : 'menu-delete-planned',
    label: t(isPassed ? 'list.deleteAll' : 'planned.clear'),
    icon: 'trash-outline',
    destroys: true,
    unavailable: canDelete
      ? undefined
      : whyNot(isPassed ? 'deletion.nothingToDelete' : 'planned.nothingToClear'),
    onPress: () => setDeletingAll(true)
  }
  const grouping: MenuAction = {
    testID: 'menu-group',
    label: t(isGrouped ? 'list.byDate' : 'list.byYear'),
    icon: isGrouped ? 'calendar-outline' : 'layers-outline',
    onPress: () => withErrorToast(record.updatePlan(() => ({ groupsByYear: !isGrouped })))
  }
  const actions: MenuAction[] = [
    ...(isPassed && !isEmpty ? [grouping] : []),
    { testID: 'menu-paste', ...sources.paste },
    { testID: 'menu-import', ...sources.file },
    ...DESTINATIONS.map((destination): MenuAction => ({
      testID: destination === 'share' ? 'menu-export' : 'menu-export-to-phone',
      label: t(`export.action.${destination}`),
      icon: destination === 'share' ? 'share-outline' : 'save-outline',
      unavailable: isEmpty ? whyNot('export.nothing') : undefined,
      onPress: () => exportText(examsFileStem(), 'csv', exportExams(currentRecord().exams), destination)
    })),
    ...DESTINATIONS.map((destination) => ({
      testID: destination === 'share' ? 'menu-backup' : 'menu-backup-to-phone',
      ...backupAction(t, destination)
    })),
    { testID: 'menu-restore', ...sources.backup },
    deletion
  ]

  const menu = (
    <OverflowMenu testID="exams-menu" label={t('list.menu')} actions={actions} onOpen={onOpenMenu} />
  )
  return (
    <>
      <TitleBar title={t('tabs.Exams')} action={menu} />
      {deletingAll && <Prompt onClose={() => setDeletingAll(false)} />}
    </>
  )
}
