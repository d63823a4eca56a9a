import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/IconButton'
import { Tappable } from '@/components/basics/Tappable'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { isBackupDue } from '@/domain/backups/backupLog'
import { examsOf } from '@/domain/degrees/degree'
import { record, useRecord } from '@/store/record'
import { colors, radii, space } from '@/theme'
import { backUp } from './backUp'

/** Suggests a backup once enough has changed since the last one. */
export function BackupReminder() {
  const { t } = useTranslation()
  const due = useRecord(({ degrees, backupLog }) => isBackupDue(examsOf(degrees), backupLog, new Date()))
  if (!due) return null
  return (
    <View testID="backup-reminder" style={styles.line}>
      <Tappable testID="reminder-backup" preventDoubleTap onPress={() => backUp('share')} style={styles.text}>
        <AppText font="meta" color="textSecondary">
          {`${t('backup.reminder')} `}
          <AppText font="meta" color="primary" style={styles.action}>
            {t('backup.action.share')}
          </AppText>
        </AppText>
      </Tappable>
      <IconButton
        testID="reminder-dismiss"
        label={t('backup.dismiss')}
        icon="close"
        color="textSecondary"
        size={18}
        preventDoubleTap
        onPress={() => withErrorToast(record.dismissBackupReminder())}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.tint
  },
  text: { flex: 1, justifyContent: 'center', paddingLeft: space.card, paddingVertical: space.small },
  action: { fontWeight: '700', textDecorationLine: 'underline' }
})
