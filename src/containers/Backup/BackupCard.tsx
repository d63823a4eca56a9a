import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { surfaces } from '@/components/layout/surfaces'
import { timestampText } from '@/languages/dates'
import { useRecord } from '@/store/record'
import { space } from '@/theme'
import { BackupButtons } from './BackupButtons'

type Props = { beforeBackup: () => Promise<boolean>; onRestore: () => unknown }

export function BackupCard({ beforeBackup, onRestore }: Props) {
  const { t } = useTranslation()
  const lastBackupAt = useRecord((state) => state.backupLog.lastBackupAt)
  return (
    <View style={[surfaces.card, styles.card]}>
      <SectionTitle>{t('backup.title')}</SectionTitle>
      <AppText color="textSecondary">{t('backup.about')}</AppText>
      <AppText testID="last-backup" font="control">
        {lastBackupAt ? t('backup.last', { date: timestampText(t, lastBackupAt) }) : t('backup.never')}
      </AppText>
      <BackupButtons prepare={beforeBackup}>
        <Button
          testID="profile-restore"
          look="tinted"
          icon="refresh-outline"
          label={t('restore.open')}
          onPress={onRestore}
          style={surfaces.growing}
        />
      </BackupButtons>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.medium }
})
