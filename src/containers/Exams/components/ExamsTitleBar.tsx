import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TitleBar } from '@/components/layout/TitleBar'
import { type MenuAction, OverflowMenu } from '@/components/overlays/OverflowMenu'
import { backUp, backupLabel } from '@/containers/Backup'
import { DeleteAllPlannedPrompt, DeleteAllPrompt } from '@/containers/Deletion'
import { examsFileStem, exportText } from '@/containers/shared/record/fileTransfer'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { exportExams } from '@/domain/importing/csvExport/exportExams'
import { DESTINATIONS } from '@/services/files'
import { currentRecord, record, useRecord } from '@/store/record'
import type { Segment } from './Segments'

type Props = {
  segment: Segment
  isGrouped: boolean
  onOpenMenu: () => void
  onImport: () => unknown
  onRestore: () => unknown
  onPaste: () => void
}

export function ExamsTitleBar({ segment, isGrouped, onOpenMenu, onImport, onRestore, onPaste }: Props) {
  const { t } = useTranslation()
  const isEmpty = useRecord((state) => state.exams.length === 0)
  const hasPlanned = useRecord((state) => state.plan.planned.length > 0)
  const hasDamage = useRecord((state) => state.storageStatus.damaged.includes('exams'))
  const isUnread = useRecord(
    ({ storageStatus }) => storageStatus.awaitsCopy || storageStatus.unreadable.length > 0
  )
  const whyNot = (noExams: string) => (isUnread ? t('storage.unreadable.other') : noExams)
  const [deletingAll, setDeletingAll] = useState(false)

  // Each segment deletes only what it shows.
  const deletions = {
    passed: {
      testID: 'menu-delete-all',
      label: t('list.deleteAll'),
      unavailable: isEmpty && !hasDamage ? whyNot(t('deletion.nothingToDelete')) : undefined
    },
    toTake: {
      testID: 'menu-delete-planned',
      label: t('planned.clear'),
      unavailable: hasPlanned ? undefined : whyNot(t('planned.nothingToClear'))
    }
  }
  const Prompt = segment === 'passed' ? DeleteAllPrompt : DeleteAllPlannedPrompt

  const grouping: MenuAction = {
    testID: 'menu-group',
    label: t(isGrouped ? 'list.byDate' : 'list.byYear'),
    icon: isGrouped ? 'calendar-outline' : 'layers-outline',
    onPress: () => withErrorToast(record.updatePlan((plan) => ({ ...plan, groupsByYear: !isGrouped })))
  }

  const actions: MenuAction[] = [
    ...(segment === 'passed' && !isEmpty ? [grouping] : []),
    { testID: 'menu-paste', label: t('list.paste'), icon: 'clipboard-outline', onPress: onPaste },
    { testID: 'menu-import', label: t('list.import'), icon: 'download-outline', onPress: onImport },
    ...DESTINATIONS.map((destination): MenuAction => ({
      testID: destination === 'share' ? 'menu-export' : 'menu-export-to-phone',
      label: t(`export.action.${destination}`),
      icon: destination === 'share' ? 'share-outline' : 'save-outline',
      unavailable: isEmpty ? whyNot(t('export.nothing')) : undefined,
      onPress: () => exportText(examsFileStem(), 'csv', exportExams(currentRecord().exams), destination)
    })),
    ...DESTINATIONS.map((destination): MenuAction => ({
      testID: destination === 'share' ? 'menu-backup' : 'menu-backup-to-phone',
      label: backupLabel(t, destination),
      icon: destination === 'share' ? 'shield-checkmark-outline' : 'save-outline',
      onPress: () => backUp(destination)
    })),
    { testID: 'menu-restore', label: t('restore.open'), icon: 'refresh-outline', onPress: onRestore },
    { ...deletions[segment], icon: 'trash-outline', destroys: true, onPress: () => setDeletingAll(true) }
  ]

  return (
    <>
      <TitleBar
        title={t('tabs.Exams')}
        action={
          <OverflowMenu testID="exams-menu" label={t('list.menu')} actions={actions} onOpen={onOpenMenu} />
        }
      />
      {deletingAll && <Prompt onClose={() => setDeletingAll(false)} />}
    </>
  )
}
