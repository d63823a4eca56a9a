import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'
import { TurboModuleRegistry } from 'react-native'
import { removeSentFiles } from '@/services/files'
import { files, Paths } from './support/memoryFiles'
import {
  chooseFromMenu,
  fire,
  onAndroid,
  pressBack,
  restart,
  startOnThreeExams,
  stored,
  storedNames,
  tap,
  wait
} from './support/phone'

const picker = TurboModuleRegistry.getEnforcing('RNDocumentPicker')
const shareSheet = TurboModuleRegistry.getEnforcing('RNShare')

const CANCELLED = Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' })
// The share sheet's answers, as RNShare.mm and RNShareImpl.java give them.
const COMPLETED = onAndroid
  ? { success: true }
  : { success: true, message: 'com.apple.DocumentManagerUICore.SaveToFiles' }
const DISMISSED = { success: false, message: onAndroid ? 'CANCELED' : '' }
const MAIL_DISCARDED = { success: false, message: 'com.apple.UIKit.activity.Mail' }
const SHEET_FAILED = new Error(onAndroid ? 'Something went wrong' : 'activityError')

const CSV = 'esame,data,cfu,voto,anno,tipo\nChimica,1/7/2024,6,28,1,altro'

startOnThreeExams()

const toast = () => screen.queryByTestId('toast')
const question = () => screen.queryByText('Did you save or send the backup?')

async function importFile(text) {
  files.disk.set('content://cloud/1', text)
  picker.pick.mockResolvedValue([{ uri: 'content://cloud/1', name: 'libretto', size: null, type: null }])
  await chooseFromMenu('import')
  await wait(1000)
}

/** Has the share sheet answer, and returns the file that it was given. */
async function share(item, answer = COMPLETED) {
  shareSheet.open.mockResolvedValue(answer)
  await chooseFromMenu(item)
  const [{ url, urls, type }] = shareSheet.open.mock.lastCall
  const uri = url ?? urls[0]
  return { uri, type, text: files.disk.get(uri) }
}

async function lastBackup() {
  await tap('tab-profile', 'open-backups')
  await wait(1000)
  return screen.getByTestId('last-backup')
}

describe('the document picker', () => {
  test('gives a file that is previewed and added', async () => {
    await importFile(CSV)
    await tap('import-append')
    expect(await storedNames()).toEqual(['Analisi I', 'Fisica I', 'Inglese B2', 'Chimica'])
  })

  test.each(['import', 'restore'])(
    'leaves the list without a word when the %s is cancelled',
    async (item) => {
      picker.pick.mockRejectedValue(CANCELLED)
      await chooseFromMenu(item)
      expect([picker.pick.mock.calls.length, toast()]).toEqual([1, null])
      expect(screen.getByTestId('exam-search')).toBeOnTheScreen()
    }
  )

  test('gives a cloud file that cannot be read, which is said', async () => {
    files.failsAt = (operation, uri) => operation === 'read' && uri.startsWith('content://')
    await importFile(CSV)
    expect(screen.getByTestId('import-refused')).toHaveTextContent(/could not be opened/)
    expect(await storedNames()).toHaveLength(3)
  })

  test('fails by itself to fetch a cloud file, which is said', async () => {
    picker.pick.mockRejectedValue(Object.assign(new Error('Offline'), { code: 'UNABLE_TO_OPEN_FILE_TYPE' }))
    await chooseFromMenu('import')
    expect(toast()).toHaveTextContent(/could not be opened/)
  })
})

describe('the share sheet', () => {
  test('gets the export as a named file', async () => {
    expect(await share('export')).toEqual({
      uri: 'file:///cache/exams-2025-03-10.csv',
      type: 'text/csv',
      text: expect.stringMatching(/Analisi I.*\r\n.*Fisica I.*\r\n.*Inglese B2/)
    })
  })

  test('gets a backup, which restores the record on a new phone', async () => {
    const exams = await stored()
    const { text } = await share('backup')
    if (onAndroid) await tap('confirm-accept')
    expect(await lastBackup()).toHaveTextContent(/10 Mar 2025/)

    files.disk.clear()
    await AsyncStorage.clear()
    await restart()
    await importFile(text)
    await tap('backup-restore')
    expect(await stored()).toEqual(exams)
  })

  test.each([COMPLETED, DISMISSED])(
    'answers %j to an export, and nothing is said or asked',
    async (answer) => {
      await share('export', answer)
      expect([toast(), question()]).toEqual([null, null])
    }
  )

  test.each(['export', 'backup'])('fails on the %s, which is said and is no backup', async (item) => {
    shareSheet.open.mockRejectedValue(SHEET_FAILED)
    await chooseFromMenu(item)
    expect(toast()).toHaveTextContent(/could not be exported/)
    expect(await lastBackup()).toHaveTextContent('No backup yet')
  })

  test('is still open when the app is stopped, which is no backup', async () => {
    await share('backup', new Promise(() => undefined))
    expect([toast(), question()]).toEqual([null, null])
    await restart()
    expect(await lastBackup()).toHaveTextContent('No backup yet')
  })

  if (onAndroid) {
    describe.each([COMPLETED, DISMISSED])('answers %j, which proves nothing', (answer) => {
      beforeEach(() => share('backup', answer))

      test('so the backup counts once the student says that it was sent', async () => {
        expect(question()).toBeOnTheScreen()
        expect([toast(), await stored('backup-log:v1')]).toEqual([null, null])
        await tap('confirm-accept')
        expect(toast()).toHaveTextContent('Backup file made')
        expect(await lastBackup()).toHaveTextContent(/10 Mar 2025/)
      })

      test.each([
        ['No', () => tap('confirm-cancel')],
        ['Back', pressBack]
      ])('so after %s there is no backup', async (_, decline) => {
        await decline()
        expect([toast(), question()]).toEqual([null, null])
        expect(await lastBackup()).toHaveTextContent('No backup yet')
      })
    })

    test('is asked about over Delete all, which is out of reach until the answer', async () => {
      shareSheet.open.mockResolvedValue(DISMISSED)
      await chooseFromMenu('delete-all')
      await tap('backup-first-share')
      expect(question()).toBeOnTheScreen()
      expect(screen.queryByTestId('confirm-word')).toBeNull()
      await tap('confirm-accept')
      expect(screen.getByTestId('confirm-word')).toBeOnTheScreen()
      expect(await storedNames()).toHaveLength(3)
    })
  } else {
    test('completes, which is a backup without a question', async () => {
      await share('backup')
      expect(toast()).toHaveTextContent('Backup file made')
      expect(question()).toBeNull()
    })

    test('does not offer Copy, which would complete without keeping a file', async () => {
      await share('backup')
      const [{ excludedActivityTypes }] = shareSheet.open.mock.lastCall
      expect(excludedActivityTypes).toEqual(['com.apple.UIKit.activity.CopyToPasteboard'])
    })

    test.each([DISMISSED, MAIL_DISCARDED])('answers %j, which is no error and no backup', async (answer) => {
      await share('backup', answer)
      expect([toast(), question()]).toEqual([null, null])
      expect(await lastBackup()).toHaveTextContent('No backup yet')
    })
  }
})

describe('the files that were sent', () => {
  async function deleteAll() {
    await chooseFromMenu('delete-all')
    fireEvent.changeText(screen.getByTestId('confirm-word'), 'DELETE')
    await tap('confirm-accept')
  }

  test.each([
    ['a start', restart],
    ['Delete all', deleteAll]
  ])('leave the cache with %s, but for one that the other app may still be reading', async (_, clear) => {
    const exported = await share('export')
    jest.setSystemTime(Date.now() + 11 * 60 * 1000)
    const backup = await share('backup')
    if (onAndroid) await tap('confirm-accept')
    await clear()
    expect([exported, backup].map(({ uri }) => files.disk.has(uri))).toEqual([false, true])
  })

  test('are removed without the snapshot', async () => {
    jest.setSystemTime(Date.now() + 11 * 60 * 1000)
    await AsyncStorage.clear()
    removeSentFiles()
    await restart()
    expect(await storedNames()).toHaveLength(3)
  })
})

test('Replace all can be taken back after the system has emptied the cache', async () => {
  const exams = await stored()
  await importFile(CSV)
  await tap('import-replace', 'confirm-accept')
  expect(await storedNames()).toEqual(['Chimica'])
  for (const file of Paths.cache.list()) file.delete()
  await restart()
  for (const testId of ['tab-profile', 'open-backups', 'earlier-version', 'backup-restore']) {
    await tap(testId)
    await wait(1000)
  }
  expect(await stored()).toEqual(exams)
})

test('the files of release 1.2.0 refill a lost store, and are then removed', async () => {
  const text = await AsyncStorage.getItem('exams:v1')
  const uri = `${onAndroid ? Paths.document : Paths.cache}/second-copy-exams-v1`
  files.disk = new Map([
    [uri, text],
    [`${uri}-revision`, '{"revision":3,"era":0}']
  ])
  await AsyncStorage.clear()
  await restart()
  expect(await AsyncStorage.getItem('exams:v1')).toBe(text)
  expect([...files.disk.keys()].filter((file) => file.startsWith(uri))).toEqual([])
})

test('only Android has its own items for saving to the phone, and they come first', async () => {
  await tap('tab-exams', 'exams-menu')
  expect(screen.getAllByTestId(/^menu-(export|backup)/).map(({ props }) => props.testID)).toEqual(
    onAndroid
      ? ['menu-export-to-phone', 'menu-export', 'menu-backup-to-phone', 'menu-backup']
      : ['menu-export', 'menu-backup']
  )
  expect(screen.getByTestId('menu-backup')).toHaveTextContent(onAndroid ? 'Send a backup' : 'Back up')
})

if (onAndroid) {
  describe('saving to the phone', () => {
    beforeEach(() => {
      picker.saveDocument.mockImplementation(async ({ fileName }) => ({
        uri: `content://downloads/${fileName}`
      }))
      picker.writeDocuments.mockImplementation(async ({ uri }) => {
        files.disk.set(uri, files.disk.get(picker.saveDocument.mock.lastCall[0].sourceUris[0]))
        return [{ uri, name: null, error: null }]
      })
    })

    test.each([
      ['export', 'exams-2025-03-10.csv'],
      ['backup', 'exam-record-2025-03-10-120000.json']
    ])('writes the %s where the student chose', async (item, name) => {
      await chooseFromMenu(`${item}-to-phone`)
      expect(files.disk.get(`content://downloads/${name}`)).toContain('Fisica I')
    })

    test('writes damaged text too', async () => {
      await AsyncStorage.setItem('exams:v1', '[{"name":"Anal')
      await restart()
      await fire(screen.getByRole('button', { name: 'Save raw text to phone' }), 'press')
      expect(files.disk.get('content://downloads/exams-raw-2025-03-10.txt')).toBe('[{"name":"Anal')
    })

    test('is cancelled, which is no error and no backup', async () => {
      picker.saveDocument.mockRejectedValue(CANCELLED)
      await chooseFromMenu('backup-to-phone')
      expect([picker.saveDocument.mock.calls.length, toast()]).toEqual([1, null])
      expect(await lastBackup()).toHaveTextContent('No backup yet')
    })

    test('reports a failed write in its answer, which is said and is no backup', async () => {
      picker.writeDocuments.mockImplementation(async ({ uri }) => [
        { uri, name: null, error: 'No space left' }
      ])
      await chooseFromMenu('backup-to-phone')
      expect(toast()).toHaveTextContent(/could not be exported/)
      expect(await lastBackup()).toHaveTextContent('No backup yet')
    })
  })
}
