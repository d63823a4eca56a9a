import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { TurboModuleRegistry } from 'react-native'
import { files } from './support/memoryFiles'
import {
  chooseFromMenu,
  onAndroid,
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
const CSV = 'esame,data,cfu,voto,anno,tipo\nChimica,1/7/2024,6,28,1,altro'

startOnThreeExams()

const toast = () => screen.queryByTestId('toast')

async function importFile(text) {
  files.disk.set('content://cloud/1', text)
  picker.pick.mockResolvedValue([{ uri: 'content://cloud/1', name: 'libretto', size: null, type: null }])
  await chooseFromMenu('import')
  await wait(1000)
}

/** Has the share sheet succeed, and returns the file that it was given. */
async function share(item) {
  shareSheet.open.mockResolvedValue({ success: true, message: 'OK' })
  await chooseFromMenu(item)
  const [{ url, urls, type }] = shareSheet.open.mock.lastCall
  const uri = url ?? urls[0]
  return { uri, type, text: files.disk.get(uri) }
}

async function lastBackup() {
  await tap('tab-profile')
  return screen.getByTestId('last-backup')
}

describe('the document picker', () => {
  test('gives a file that is previewed and added', async () => {
    await importFile(CSV)
    await tap('import-append')
    expect(await storedNames()).toEqual(['Analisi I', 'Fisica I', 'Inglese B2', 'Chimica'])
  })

  test('leaves the list without a word when it is cancelled', async () => {
    picker.pick.mockRejectedValue(CANCELLED)
    await chooseFromMenu('import')
    expect([picker.pick.mock.calls.length, toast()]).toEqual([1, null])
    expect(screen.getByTestId('exam-search')).toBeOnTheScreen()
  })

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
    expect(await lastBackup()).toHaveTextContent(/10 Mar 2025/)

    files.disk.clear()
    await AsyncStorage.clear()
    await restart()
    await importFile(text)
    await tap('backup-restore')
    expect(await stored()).toEqual(exams)
  })

  test('is cancelled, which is no error and no backup', async () => {
    shareSheet.open.mockResolvedValue({ success: false, message: 'CANCELED' })
    await chooseFromMenu('backup')
    expect([shareSheet.open.mock.calls.length, toast()]).toEqual([1, null])
    expect(await lastBackup()).toHaveTextContent('No backup yet')
  })

  test('fails, which is said', async () => {
    shareSheet.open.mockRejectedValue(new Error('No activity'))
    await chooseFromMenu('export')
    expect(toast()).toHaveTextContent(/could not be exported/)
  })
})

test('only Android has its own items for saving to the phone', async () => {
  await tap('tab-exams', 'exams-menu')
  expect(screen.queryAllByTestId(/-to-phone$/)).toHaveLength(onAndroid ? 2 : 0)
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
