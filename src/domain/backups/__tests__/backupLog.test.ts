import { anExam } from '@/__tests__/support/builders'
import { isBackupDue, logOfBackup } from '../backupLog'

const day = (number) => new Date(Date.UTC(2026, 0, number))
const changedOn = (number, count = 1) =>
  Array.from({ length: count }, () =>
    anExam({ createdAt: day(number).toISOString(), updatedAt: day(number).toISOString() })
  )
const since = (number) => ({ lastBackupAt: null, quietSince: number && day(number).toISOString() })

test.each([
  ['four changes', changedOn(11, 4), 10, 12, false],
  ['five changes', changedOn(11, 5), 10, 12, true],
  ['changes that the backup holds', changedOn(9, 20), 10, 500, false],
  ['one change, 89 days after the backup', changedOn(11), 10, 99, false],
  ['one change, 90 days after the backup', changedOn(11), 10, 100, true],
  ['no backup, 89 days after the first exam', changedOn(10), null, 99, false],
  ['no backup, 90 days after the first exam', changedOn(10), null, 100, true]
])('%s', (_, exams, backupDay, today, due) => {
  expect(isBackupDue(exams, since(backupDay), day(today))).toBe(due)
})

test('a backup quietens the reminder after the clock has moved back', () => {
  const [exams, now] = [changedOn(300, 5), day(1).toISOString()]
  expect(isBackupDue(exams, logOfBackup({ createdAt: now, degrees: [{ exams }] }, now), day(1))).toBe(false)
})

test('a backup dated ahead of the clock does not silence it', () => {
  const exams = changedOn(899, 5)
  const log = logOfBackup({ createdAt: day(900).toISOString(), degrees: [{ exams }] }, day(1).toISOString())
  expect(log.lastBackupAt).toBe(day(1).toISOString())
  expect(isBackupDue(exams, log, day(3))).toBe(false)
  expect(isBackupDue([...exams, ...changedOn(2, 5)], log, day(3))).toBe(true)
  expect(isBackupDue(changedOn(2, 5), since(900), day(3))).toBe(true)
})
