import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/Button'
import { Tappable } from '@/components/basics/Tappable'
import { Row } from '@/components/layout/Boxes'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { isBackupDue } from '@/domain/backups/backupLog'
import { examsOf } from '@/domain/degrees/degree'
import { record, useRecord } from '@/store/record'
import { colors, radii, space } from '@/theme'
import { backUp } from './backUp'

export function BackupReminder() {
  const { t } = useTranslation()
  const due = useRecord(({ degrees, backupLog }) => isBackupDue(examsOf(degrees), backupLog, new Date()))
  if (!due) return null
  const dismiss = () => withErrorToast(record.dismissBackupReminder())
  return (
    <Row testID="backup-reminder" gap="none" style={styles.line}>
      <Tappable testID="reminder-backup" onPress={() => backUp('share')} style={styles.text}>
        <Caption>
          {`${t('backup.reminder')} `}
          <Caption color="primary" style={styles.action}>
            {t('backup.action.share')}
          </Caption>
        </Caption>
      </Tappable>
      <IconButton testID="reminder-dismiss" label={t('backup.dismiss')} icon="close" onPress={dismiss} />
    </Row>
  )
}

const styles = StyleSheet.create({
  line: { borderRadius: radii.button, backgroundColor: colors.tint },
  text: { flex: 1, justifyContent: 'center', paddingLeft: space.card, paddingVertical: space.small },
  action: { fontWeight: '700', textDecorationLine: 'underline' }
})
