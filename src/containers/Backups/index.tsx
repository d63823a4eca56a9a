import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { surfaces } from '@/components/layout/surfaces'
import { BackupButtons } from '@/containers/Backup'
import { timestampText } from '@/languages/dates'
import { useRecord } from '@/store/record'
import { colors, space } from '@/theme'
import { EarlierVersions } from './EarlierVersions'

type Props = { onRestore: () => unknown; onOpenVersion: (key: string) => void }

export function Backups({ onRestore, onOpenVersion }: Props) {
  const { t } = useTranslation()
  const lastBackupAt = useRecord((state) => state.backupLog.lastBackupAt)
  return (
    <ScrollView style={styles.page} contentContainerStyle={surfaces.content}>
      <View style={[surfaces.card, styles.card]}>
        <SectionTitle>{t('backup.file')}</SectionTitle>
        <AppText color="textSecondary">{t('backup.about')}</AppText>
        <AppText testID="last-backup" font="control">
          {lastBackupAt ? t('backup.last', { date: timestampText(t, lastBackupAt) }) : t('backup.never')}
        </AppText>
        <BackupButtons>
          <Button
            testID="backups-restore"
            look="tinted"
            icon="refresh-outline"
            label={t('restore.open')}
            onPress={onRestore}
            style={surfaces.growing}
          />
        </BackupButtons>
      </View>
      <EarlierVersions onOpen={onOpenVersion} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  card: { gap: space.medium }
})
