import { anExam, manyExams, someDetails } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { backupWith, openRecord, reopen, valuesOn } from './openRecord'

const valid = anExam({ name: 'Valid' })
const VALID_TEXT = JSON.stringify([valid])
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
      JSON.stringify([null, valid, anExam({ grade: 35 }), anExam({ credits: '9' })]),
      ['Valid']
    ],
    ['a repeated id', JSON.stringify([valid, { ...valid, name: 'Twin' }]), ['Valid']]
  ])('%s: the valid exams load, and the text outlives a write and a restart', async (_, text, names) => {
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
    await record.addExam('next', someDetails())
    expect(await record.readDamagedTexts('exams')).toEqual([CORRUPT, '["again"]'])
    expect(valuesOn(device)).toHaveLength(3)
  })

  test.each([
    ['Discard', (record) => record.discardDamaged('exams'), VALID_TEXT],
    ['Delete all', (record) => record.deleteAllExams(), '[]']
  ])('%s ends the notice and leaves no copy', async (_, change, left) => {
    const device = memoryStore({ 'exams:v1': JSON.stringify([valid, 7]), 'exams:v1:set-aside:1': CORRUPT })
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
    const device = memoryStore({ 'exams:v1': VALID_TEXT, 'profile:v1': '{"firstName":"Giulia"}' })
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
    expect((await reopen(device)).state()).toMatchObject({ exams: [valid], profile: { firstName: 'Giulia' } })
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
    ['the next exam', (record) => record.addExam('next', someDetails()), ['Valid', 'Analisi I']],
    ['a profile', (record) => record.saveProfile({ surname: 'Bianchi' }), ['Valid']]
  ])('is not saved along with %s, even if putting the list back failed', async (_, change, names) => {
    const device = memoryStore({ 'exams:v1': VALID_TEXT })
    const record = await openRecord(device)
    failWrites(device, 'cache', 'refuse', 'refuse', 'refuse')
    await expect(record.addExam('failed', someDetails({ name: 'Failed' }))).rejects.toThrow()
    await change(record)
    expect((await reopen(device)).names()).toEqual(names)
  })

  test('does not undo what another tab then writes', async () => {
    const device = memoryStore({ 'exams:v1': VALID_TEXT })
    const [one, two] = [await openRecord(device), await openRecord(device)]
    failWrites(device, 'cache', 'refuse', 'refuse', 'refuse')
    await expect(one.addExam('failed', someDetails({ name: 'Failed' }))).rejects.toThrow()
    device.restart()
    await two.addExam('other', someDetails({ name: 'Other tab' }))
    await one.saveProfile({ surname: 'Bianchi' })
    expect((await reopen(device)).names()).toEqual(['Valid', 'Other tab'])
  })
})

describe('full storage', () => {
  const fill = (device, free = 0) => (device.quota = device.size() + free)

  test('a restore that fits is whole, and the app goes on from it', async () => {
    const device = memoryStore({ 'exams:v1': VALID_TEXT })
    const record = await openRecord(device)
    const backup = await backupWith(record, { exams: manyExams(32) })
    fill(device, JSON.stringify(backup).length * (11 / 8))
    await record.restoreBackup(backup)
    await record.addExam('new', someDetails())
    expect(JSON.parse(device.disk.get('exams:v1'))).toHaveLength(33)
    await record.deleteAllExams()
    expect((await reopen(device)).names()).toEqual([])
  })

  test('a restore that does not fit changes nothing, and leaves no room taken', async () => {
    const device = memoryStore({ 'exams:v1': VALID_TEXT })
    const record = await openRecord(device)
    const before = new Map(device.disk)
    fill(device, 4000)
    const restoring = record.restoreBackup(await backupWith(record, { exams: manyExams(32) }))
    await expect(restoring).rejects.toMatchObject({ code: 'writeFailed' })
    expect([record.names(), device.disk]).toEqual([['Valid'], before])
  })

  test('a restore that release 1.1.0 had no room to finish can be deleted from, and then finishes', async () => {
    const staged = { 'journal:v1': 'committed', 'journal:v1:staged:exams:v1': JSON.stringify(manyExams(32)) }
    const device = memoryStore({ 'exams:v1': VALID_TEXT, ...staged })
    fill(device, 3000)
    const record = await openRecord(device)
    await record.deleteExam(record.state().exams[0].id)
    expect((await reopen(device)).names()).toHaveLength(31)
    await record.deleteAllExams()
    await record.addExam('new', someDetails())
    expect(valuesOn(device)).toEqual([['exams:v1', expect.stringContaining('"new"')]])
  })

  test.each([
    ['deleting', (record) => record.deleteExam(valid.id), VALID_TEXT, []],
    ['Delete all', (record) => record.deleteAllExams(), JSON.stringify([valid, 7]), []],
    ['discarding', (record) => record.discardDamaged('exams'), JSON.stringify([valid, 7]), ['Valid']]
  ])('%s works without a character to spare', async (_, change, text, names) => {
    const device = memoryStore({ 'exams:v1': text })
    fill(device)
    await change(await openRecord(device))
    const record = await reopen(device)
    expect([record.names(), record.state().storageStatus.damaged]).toEqual([names, []])
  })

  test('damaged text can be discarded without room for the copy that replaces it', async () => {
    const device = memoryStore({ 'exams:v1': VALID_TEXT })
    await openRecord(device)
    await device.setItem('exams:v1', CORRUPT)
    fill(device)
    await (await reopen(device)).discardDamaged('exams')
    const record = await reopen(device)
    expect([record.names(), record.state().storageStatus.damaged]).toEqual([['Valid'], []])
  })
})
