import { anExam, someDetails } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { openRecord, reopen, valuesOn } from './openRecord'

const sound = anExam({ name: 'Sound' })
const SOUND_TEXT = JSON.stringify([sound])
const CORRUPT = '[{"name":"Anal'

const failWrites = (device, ...faults) =>
  (device.faultFor = (operation) => operation === 'write' && faults.shift())

describe('damaged text', () => {
  test.each([
    ['corrupt JSON', CORRUPT, []],
    ['empty text', '', []],
    ['not a list', '{"exams":[]}', []],
    [
      'broken entries',
      JSON.stringify([null, sound, anExam({ grade: 35 }), anExam({ credits: '9' })]),
      ['Sound']
    ],
    ['a repeated id', JSON.stringify([sound, { ...sound, name: 'Twin' }]), ['Sound']]
  ])('%s: the sound exams load, and the text outlives a write and a restart', async (_, text, names) => {
    const device = memoryStore({ 'exams:v1': text })
    const first = await openRecord(device)
    expect([first.names(), first.state().storageStatus.damaged, device.writes]).toEqual([names, ['exams'], 0])

    await first.addExam('new', someDetails())
    const second = await reopen(device)
    expect(second.names()).toEqual([...names, 'Analisi I'])
    expect(second.state().storageStatus.damaged).toEqual(['exams'])
    expect(await second.readDamagedTexts('exams')).toEqual([text])
  })

  test('the write fails if the copy does', async () => {
    const device = memoryStore({ 'exams:v1': CORRUPT })
    const record = await openRecord(device)
    failWrites(device, 'refuse')
    await expect(record.addExam('new', someDetails())).rejects.toMatchObject({ code: 'writeFailed' })
    expect(valuesOn(device)).toEqual([['exams:v1', CORRUPT]])
  })

  test('a retry makes no second copy, and new damage does not replace the first', async () => {
    const device = memoryStore({ 'exams:v1': CORRUPT })
    const record = await openRecord(device)
    failWrites(device, null, 'refuse')
    await expect(record.addExam('new', someDetails())).rejects.toThrow()
    await record.addExam('new', someDetails())
    await device.setItem('exams:v1', '["again"]')
    await record.addExam('new', someDetails())
    expect(await record.readDamagedTexts('exams')).toEqual([CORRUPT, '["again"]'])
    expect(valuesOn(device)).toHaveLength(3)
  })

  test.each([
    ['Discard', (record) => record.discardDamaged('exams'), SOUND_TEXT],
    ['Delete all', (record) => record.deleteAllExams(), '[]']
  ])('%s ends the notice and leaves no copy', async (_, change, left) => {
    const device = memoryStore({ 'exams:v1': JSON.stringify([sound, 7]), 'exams:v1:set-aside:1': CORRUPT })
    const record = await openRecord(device)
    await change(record)
    expect(record.state().storageStatus.damaged).toEqual([])
    expect(valuesOn(device)).toEqual([['exams:v1', left]])
  })

  test('the profile has the same protection', async () => {
    const text = '{"firstName":"Giulia","requiredCredits":"many"}'
    const device = memoryStore({ 'profile:v1': text })
    await (await openRecord(device)).saveProfile({ surname: 'Bianchi' })
    const record = await reopen(device)
    expect(record.state().profile).toMatchObject({
      firstName: 'Giulia',
      surname: 'Bianchi',
      requiredCredits: null
    })
    expect(await record.readDamagedTexts('profile')).toEqual([text])
    await record.discardDamaged('profile')
    expect(record.state().storageStatus.damaged).toEqual([])
  })
})

describe('a failed read', () => {
  async function openWithUnreadable(unreadableKey) {
    const device = memoryStore({ 'exams:v1': SOUND_TEXT, 'profile:v1': '{"firstName":"Giulia"}' })
    device.faultFor = (_, key) => key === unreadableKey && 'drop'
    const record = await openRecord(device)
    device.faultFor = () => null
    return { device, record }
  }

  test.each(['exams', 'profile', 'plan'])('of the %s stops every write until a restart', async (part) => {
    const { device, record } = await openWithUnreadable(`${part}:v1`)
    expect(record.state()).toMatchObject({ loaded: true, storageStatus: { unreadable: [part] } })
    for (const change of [
      record.addExam('a', someDetails()),
      record.saveProfile({}),
      record.deleteAllExams()
    ]) {
      await expect(change).rejects.toMatchObject({ code: 'unreadable' })
    }
    expect(device.writes).toBe(0)
    expect((await reopen(device)).state()).toMatchObject({ exams: [sound], profile: { firstName: 'Giulia' } })
  })

  test('the last resort resets only the value that cannot be read', async () => {
    const { device, record } = await openWithUnreadable('exams:v1')
    await record.resetUnreadable()
    await record.addExam('a', someDetails())
    expect(record.state().storageStatus.unreadable).toEqual([])
    expect((await reopen(device)).state()).toMatchObject({
      exams: [{ id: 'a' }],
      profile: { firstName: 'Giulia' }
    })
  })
})

describe('a write that fails after reaching the cache', () => {
  test.each([
    ['the next exam', (record) => record.addExam('next', someDetails()), ['Sound', 'Analisi I']],
    ['a profile', (record) => record.saveProfile({ surname: 'Bianchi' }), ['Sound']]
  ])('is not saved along with %s, even if putting the list back failed', async (_, change, names) => {
    const device = memoryStore({ 'exams:v1': SOUND_TEXT })
    const record = await openRecord(device)
    failWrites(device, 'cache', 'refuse')
    await expect(record.addExam('failed', someDetails({ name: 'Failed' }))).rejects.toThrow()
    await change(record)
    expect((await reopen(device)).names()).toEqual(names)
  })

  test('does not undo what another tab then writes', async () => {
    const device = memoryStore({ 'exams:v1': SOUND_TEXT })
    const [one, two] = [await openRecord(device), await openRecord(device)]
    failWrites(device, 'refuse', 'refuse')
    await expect(one.addExam('failed', someDetails({ name: 'Failed' }))).rejects.toThrow()
    await two.addExam('other', someDetails({ name: 'Other tab' }))
    await one.saveProfile({ surname: 'Bianchi' })
    expect((await reopen(device)).names()).toEqual(['Sound', 'Other tab'])
  })
})
