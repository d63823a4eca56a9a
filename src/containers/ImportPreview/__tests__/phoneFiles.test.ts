import { pick } from '@react-native-documents/picker'
import { renderHook, waitFor } from '@testing-library/react-native'
import { useFileReading } from '../hooks/useFileReading'
import { pickFile } from '@/services/files'

const mockDisk = new Map()
const mockReads = jest.fn()

jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('../../../../node_modules/@react-native-documents/picker/src/errors'),
  ...jest.requireActual('../../../../node_modules/@react-native-documents/picker/src/fileTypes'),
  pick: jest.fn()
}))
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/')
    }
    // As for a provider that does not report sizes.
    size = 0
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
  expect(await readPicked({ size: null, content: CSV })).toEqual({ stage: 'list', text: CSV })
  expect(pick).toHaveBeenCalledWith({ type: expect.stringMatching(/^(\*\/\*|public\.item)$/) })
})

test('a file of unknown size is still held to the limit', async () => {
  expect((await readPicked({ size: null, content: CSV.padEnd(3e6) })).error.message).toBe('tooLarge')
})

test('a file known to be too large is not read', async () => {
  expect((await readPicked({ size: 7e6, content: CSV })).error.message).toBe('tooLarge')
  expect(mockReads).not.toHaveBeenCalled()
})

test('a failed read is refused', async () => {
  expect(await readPicked({ size: 60 })).toEqual({ stage: 'refused', error: new Error('Unreadable') })
})

test('a backup may be larger than a list', async () => {
  expect((await readPicked({ size: 3e6, content: '{"format":'.padEnd(3e6) })).stage).toBe('backup')
})
