export { backUp } from './backUp'
export { backupAction, BackupButtons, useLastBackupText } from './BackupButtons'
export { BackupReminder } from './BackupReminder'
export { SentQuestion } from './SentQuestion'
