import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TitleBar } from '@/components/layout/TitleBar'
import { type MenuAction, OverflowMenu } from '@/components/overlays/OverflowMenu'
import { backUp } from '@/containers/Backup'
import { DeleteAllPrompt } from '@/containers/Deletion'
import { dated, exportText } from '@/containers/shared/record/fileTransfer'
import { exportExams } from '@/domain/importing/csvExport/exportExams'
import { DESTINATIONS } from '@/services/files'
import { currentRecord, useRecord } from '@/store/record'

type Props = {
  onOpenMenu: () => void
  onImport: () => unknown
  onRestore: () => unknown
  onPaste: () => void
}

export function ExamsTitleBar({ onOpenMenu, onImport, onRestore, onPaste }: Props) {
  const { t } = useTranslation()
  const isEmpty = useRecord((state) => state.exams.length === 0)
  const hasDamage = useRecord((state) => state.storageStatus.damaged.includes('exams'))
  const [deletingAll, setDeletingAll] = useState(false)

  const actions: MenuAction[] = [
    { testID: 'menu-paste', label: t('list.paste'), icon: 'clipboard-outline', onPress: onPaste },
    { testID: 'menu-import', label: t('list.import'), icon: 'download-outline', onPress: onImport },
    ...DESTINATIONS.map((destination): MenuAction => ({
      testID: destination === 'share' ? 'menu-export' : 'menu-export-to-phone',
      label: t(`export.action.${destination}`),
      icon: destination === 'share' ? 'share-outline' : 'save-outline',
      unavailable: isEmpty ? t('export.nothing') : undefined,
      onPress: () => exportText(dated('exams'), 'csv', exportExams(currentRecord().exams), destination)
    })),
    ...DESTINATIONS.map((destination): MenuAction => ({
      testID: destination === 'share' ? 'menu-backup' : 'menu-backup-to-phone',
      label: t(`backup.action.${destination}`),
      icon: destination === 'share' ? 'shield-checkmark-outline' : 'save-outline',
      onPress: () => backUp(destination)
    })),
    { testID: 'menu-restore', label: t('restore.open'), icon: 'refresh-outline', onPress: onRestore },
    {
      testID: 'menu-delete-all',
      label: t('list.deleteAll'),
      icon: 'trash-outline',
      destroys: true,
      unavailable: isEmpty && !hasDamage ? t('deletion.nothingToDelete') : undefined,
      onPress: () => setDeletingAll(true)
    }
  ]

  return (
    <>
      <TitleBar
        title={t('tabs.Exams')}
        action={
          <OverflowMenu testID="exams-menu" label={t('list.menu')} actions={actions} onOpen={onOpenMenu} />
        }
      />
      {deletingAll && <DeleteAllPrompt onClose={() => setDeletingAll(false)} />}
    </>
  )
}
