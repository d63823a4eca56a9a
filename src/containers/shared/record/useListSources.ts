import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { pickFileFor } from './fileTransfer'

export function useListSources() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const preview = async (purpose: 'import' | 'restore') =>
    (await pickFileFor(purpose)) && navigate('ImportPreview')
  return {
    paste: { label: t('list.paste'), icon: 'clipboard-outline', onPress: () => navigate('PasteList') },
    file: { label: t('list.import'), icon: 'download-outline', onPress: () => preview('import') },
    backup: { label: t('restore.open'), icon: 'refresh-outline', onPress: () => preview('restore') }
  } as const
}
