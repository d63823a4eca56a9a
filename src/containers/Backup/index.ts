export { backUp } from './backUp'
export { BackupButtons } from './BackupButtons'
export { BackupCard } from './BackupCard'
export { BackupReminder } from './BackupReminder'
