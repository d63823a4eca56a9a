import { pick } from '@react-native-documents/picker'
import { renderHook, waitFor } from '@testing-library/react-native'
import Share from 'react-native-share'
import { useFileReading } from '../hooks/useFileReading'
import { pickFile, shareFile } from '@/services/files'

const mockDisk = new Map()
const mockReads = jest.fn()

jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }))
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('../../../../node_modules/@react-native-documents/picker/src/errors'),
  ...jest.requireActual('../../../../node_modules/@react-native-documents/picker/src/fileTypes'),
  pick: jest.fn()
}))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/')
    }
    // As for a provider that does not report sizes.
    size = 0
    create({ overwrite } = {}) {
      if (mockDisk.has(this.uri) && !overwrite) throw new Error('Exists')
    }
    write(text) {
      mockDisk.set(this.uri, text)
    }
    async bytes() {
      mockReads()
      if (!mockDisk.has(this.uri)) throw new Error('Unreadable')
      return new TextEncoder().encode(mockDisk.get(this.uri))
    }
  }
}))

const CSV = 'esame,data,cfu,voto,anno,tipo\nChimica,1/7/2024,6,28,1,altro'

beforeEach(() => {
  mockDisk.clear()
  jest.clearAllMocks()
})

async function readPicked({ size, content }) {
  if (content) mockDisk.set('content://picked', content)
  pick.mockResolvedValue([{ uri: 'content://picked', name: null, size }])
  const file = await pickFile()
  const { result } = renderHook(() => useFileReading(file))
  await waitFor(() => expect(result.current.stage).not.toBe('reading'))
  return result.current
}

test('cancelling the picker gives no file, and other failures are passed on', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' }).mockRejectedValueOnce({ code: 'NULL_PRESENTER' })
  expect(await pickFile()).toBeNull()
  await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' })
})

test('a file of unknown size is read', async () => {
  expect(await readPicked({ size: null, content: CSV })).toMatchObject({
    content: { exams: [{ name: 'Chimica' }] }
  })
  expect(pick).toHaveBeenCalledWith({ type: expect.stringMatching(/^(\*\/\*|public\.item)$/) })
})

test('a file of unknown size is still held to the limit', async () => {
  expect((await readPicked({ size: null, content: CSV.padEnd(3e6) })).message).toContain('larger than 2 MB')
})

test('a file known to be too large is not read', async () => {
  expect((await readPicked({ size: 3e6, content: CSV })).message).toContain('larger than 2 MB')
  expect(mockReads).not.toHaveBeenCalled()
})

test('a failed read gets a message', async () => {
  expect((await readPicked({ size: 60 })).message).toContain('could not be opened')
})

test('an export is shared from the cache, twice in a day too, and cancelling is no error', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share')
  })
  await shareFile({ name: 'exams.csv', mimeType: 'text/csv', text: 'first' })
  await shareFile({ name: 'exams.csv', mimeType: 'text/csv', text: 'second' })
  expect([...mockDisk]).toEqual([['file:///cache/exams.csv', 'second']])
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/exams.csv', type: 'text/csv' })
  )
})
