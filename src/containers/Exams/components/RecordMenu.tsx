import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type MenuAction, OverflowMenu } from '@/components/overlays/OverflowMenu'
import { exportExams } from '@/domain/csv/exportExams'
import { useRecord } from '@/store/record'
import { DeleteAllPrompt } from '../../Deletion/DeleteAllPrompt'
import { exportText } from '../../shared/fileTransfer'

type Props = { onOpen: () => void; onImport: () => void; onPaste: () => void }

export function RecordMenu({ onOpen, onImport, onPaste }: Props) {
  const { t } = useTranslation()
  const isEmpty = useRecord((state) => state.exams.length === 0)
  const hasDamage = useRecord((state) => state.storageStatus.damaged.includes('exams'))
  const [deletingAll, setDeletingAll] = useState(false)

  const actions: MenuAction[] = [
    { testID: 'menu-paste', label: t('list.paste'), icon: 'clipboard-outline', onPress: onPaste },
    { testID: 'menu-import', label: t('list.import'), icon: 'download-outline', onPress: onImport },
    {
      testID: 'menu-export',
      label: t('list.export'),
      icon: 'share-outline',
      unavailable: isEmpty ? t('export.nothing') : undefined,
      onPress: () => exportText('exams', 'csv', exportExams(useRecord.getState().exams))
    },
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
      <OverflowMenu testID="exams-menu" label={t('list.menu')} actions={actions} onOpen={onOpen} />
      {deletingAll && <DeleteAllPrompt onClose={() => setDeletingAll(false)} />}
    </>
  )
}
