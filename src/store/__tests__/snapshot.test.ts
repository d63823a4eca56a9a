import { aPlannedExam, someDetails, threeExams } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { backupWith, openRecord, reachableNames, reachableRecords, reopen } from './openRecord'

async function withSaved(...names) {
  const device = memoryStore()
  const record = await openRecord(device)
  for (const name of names) await record.addExam(name, someDetails({ name }))
  return { device, record }
}

const storedNames = (device) => JSON.parse(device.disk.get('exams:v1')).map((exam) => exam.name)

test('a lost store is put back whole', async () => {
  const { device, record } = await withSaved('A', 'B')
  await record.saveProfile({ firstName: 'Giulia' })
  await record.updatePlan((plan) => ({ ...plan, goal: 105, planned: [aPlannedExam()] }))
  const values = (disk) => ['exams:v1', 'profile:v1', 'plan:v1'].map((key) => JSON.parse(disk.get(key)))
  const saved = values(device.disk)
  device.disk = new Map()
  const { exams, profile, plan } = (await reopen(device)).state()
  expect([exams, profile, plan]).toEqual(saved)
  expect(values(device.disk)).toEqual(saved)
})

test('what the first release stored gets its copy at the first start', async () => {
  const device = memoryStore({ 'exams:v1': JSON.stringify(threeExams()) })
  await openRecord(device)
  device.disk = new Map()
  expect((await reopen(device)).names()).toHaveLength(3)
})

test('lost last writes are put back, deletions among them', async () => {
  const { device, record } = await withSaved('A')
  const flushed = new Map(device.disk)
  await record.addExam('B', someDetails({ name: 'B' }))
  await record.deleteExam('A')
  device.disk = flushed
  expect((await reopen(device)).names()).toEqual(['B'])
  expect(storedNames(device)).toEqual(['B'])
})

test('a store whose text was cut short is put back, and its text set aside', async () => {
  const { device } = await withSaved('A')
  device.disk.set('exams:v1', '[{"id":"A","na')
  const record = await reopen(device)
  expect([record.names(), record.state().storageStatus.damaged]).toEqual([['A'], ['exams']])
  expect(await record.readDamagedTexts('exams')).toEqual(['[{"id":"A","na'])
})

test('a change by an older release, which knows no copy, stands', async () => {
  const { device } = await withSaved('A')
  device.disk.set('exams:v1', '[]')
  expect((await reopen(device)).names()).toEqual([])
})

test('a copy that misses a deletion is given up, and made again at the next start', async () => {
  const { device, record } = await withSaved('A', 'B')
  device.copy.failsAt = (operation) => operation === 'write'
  await record.deleteExam('B')
  expect([storedNames(device), [...device.copy.disk.keys()]]).toEqual([['A'], []])
  device.copy.failsAt = () => false
  await reopen(device)
  device.disk = new Map()
  expect((await reopen(device)).names()).toEqual(['A'])
})

test('a copy that misses a new exam keeps the others', async () => {
  const { device, record } = await withSaved('A', 'B')
  device.copy.failsAt = (operation) => operation === 'write'
  await record.addExam('C', someDetails({ name: 'C' }))
  device.disk = new Map()
  expect((await reopen(device)).names()).toEqual(['A', 'B'])
})

describe('while the copy cannot be read', () => {
  async function visit(device, ...changes) {
    device.copy.failsAt = (operation) => operation === 'read'
    const record = await reopen(device)
    for (const change of changes) await change(record)
    device.copy.failsAt = () => false
    return record.state().storageStatus.awaitsCopy
  }
  const adds = (name) => (record) => record.addExam(name, someDetails({ name }))

  test('a lost store is told of, and both its exams and the new ones are within reach', async () => {
    const { device, record } = await withSaved('A', 'B')
    await record.saveProfile({ firstName: 'Giulia' })
    device.disk = new Map()
    expect(await visit(device)).toBe(true)
    expect(await visit(device, adds('C'), (tab) => tab.saveProfile({ surname: 'Bianchi' }))).toBe(true)
    expect(await visit(device, adds('D'), adds('E'), (tab) => tab.deleteExam('D'))).toBe(true)
    const later = await reopen(device)
    expect(await reachableRecords(later)).toMatchObject([
      {
        profile: { surname: 'Bianchi' },
        storageStatus: { awaitsCopy: false, versions: [{ reason: 'diverged' }] }
      },
      { degrees: [{ profile: { firstName: 'Giulia' } }] }
    ])
    expect(await reachableNames(later)).toEqual([
      ['C', 'E'],
      ['A', 'B']
    ])
  })

  test('the store’s lost writes and the new ones are both within reach, the longer history on screen', async () => {
    const { device, record } = await withSaved('A', 'B', 'C')
    const flushed = new Map(device.disk)
    await adds('D')(record)
    await record.deleteExam('A')
    device.disk = flushed
    expect(await visit(device, adds('E'))).toBe(false)
    expect(await reachableNames(await reopen(device))).toEqual([
      ['B', 'C', 'D'],
      ['A', 'B', 'C', 'E']
    ])
  })

  test('a store that has missed only its headers diverges, and both records are within reach', async () => {
    const { device, record } = await withSaved('A')
    device.faultFor = (operation, key) => operation === 'write' && key === 'record:revision' && 'refuse'
    await adds('B')(record)
    await adds('C')(record)
    device.faultFor = () => null
    await visit(device, adds('D'))
    expect((await reachableNames(await reopen(device))).map(String)).toEqual(['A,B,C', 'A,B,C,D'])
  })

  test('a change is whole if the store stops reading after its first write', async () => {
    const { device } = await withSaved('A')
    device.copy.failsAt = () => true
    const record = await reopen(device)
    const { writes } = device
    device.faultFor = (operation) => operation === 'read' && device.writes > writes && 'refuse'
    await adds('B')(record)
    expect([record.names(), storedNames(device)].map(String)).toEqual(['A,B', 'A,B'])
  })

  test('a change is taken back if its last key is refused for good', async () => {
    const { device } = await withSaved('A')
    device.copy.failsAt = () => true
    const record = await reopen(device)
    device.faultFor = (operation, key) => operation === 'write' && key === 'record:revision' && 'refuse'
    await expect(adds('B')(record)).rejects.toMatchObject({ code: 'writeFailed' })
    expect(storedNames(device)).toEqual(['A'])
  })

  test('a store that was damaged does not outdate the snapshot of the same revision', async () => {
    const { device } = await withSaved('A', 'B')
    device.disk.set('exams:v1', '[{"id":"A","na')
    expect(await visit(device, adds('C'))).toBe(true)
    expect(await reachableNames(await reopen(device))).toEqual([['C'], ['A', 'B']])
  })

  test('a store that lost nothing goes on over several visits, and leaves no earlier version', async () => {
    const { device } = await withSaved('A', 'B')
    await visit(device, adds('C'))
    await visit(device, (tab) => tab.deleteExam('A'))
    expect(await reachableNames(await reopen(device))).toEqual([['B', 'C']])
    expect([...device.copy.disk.values()].join()).not.toContain('"A"')
  })

  test('neither side is overwritten until the other can be kept, and it is kept once', async () => {
    const { device } = await withSaved('A', 'B', 'C')
    device.disk = new Map()
    await visit(device, adds('D'))
    device.copy.failsAt = (operation) => operation === 'write'
    await adds('E')(await reopen(device))
    device.copy.failsAt = () => false
    device.faultFor = (operation) => operation === 'write' && 'refuse'
    await reopen(device)
    device.faultFor = () => null
    expect(await reachableNames(await reopen(device))).toEqual([
      ['A', 'B', 'C'],
      ['D', 'E']
    ])
  })

  test.each([
    ['a restore', false],
    ['a restore and its Undo', true]
  ])('%s takes nothing from the copy of a lost store', async (_, undoes) => {
    const { device, record } = await withSaved('A', 'B')
    await record.saveProfile({ firstName: 'Giulia' })
    await record.addPlanned(aPlannedExam())
    const older = record.state().exams.map((exam) => ({ ...exam, updatedAt: '2020-01-01T00:00:00.000Z' }))
    const backup = await backupWith(record, { exams: older })
    const { exams, profile, plan } = await record.editExam('A', { grade: 30 })
    device.disk = new Map()
    await visit(
      device,
      (tab) => tab.restoreBackup(backup),
      (tab) => undoes && tab.undoLatest()
    )
    expect((await reopen(device)).state()).toMatchObject({ exams, profile, plan })
  })

  test('a deletion and its Undo leave alone an edit that the store had lost', async () => {
    const { device, record } = await withSaved('A')
    const flushed = new Map(device.disk)
    await record.editExam('A', { grade: 30 })
    device.disk = flushed
    await visit(
      device,
      (tab) => tab.deleteExam('A'),
      (tab) => tab.undoLatest()
    )
    const [, version] = await reachableRecords(await reopen(device))
    expect(version.degrees[0].exams).toMatchObject([{ grade: 30 }])
  })

  test('what was added then, and deleted later, stays deleted if the store loses that deletion', async () => {
    const { device } = await withSaved('A')
    await visit(device, adds('B'))
    const flushed = new Map(device.disk)
    await (await reopen(device)).deleteExam('B')
    device.disk = flushed
    expect((await reopen(device)).names()).toEqual(['A'])
  })
})

test('a store that cannot be read shows the copy, which a backup and the last resort both keep', async () => {
  const { device } = await withSaved('A', 'B')
  device.faultFor = (_, key) => key === 'exams:v1' && 'drop'
  const record = await reopen(device)
  device.faultFor = () => null
  expect(record.state().storageStatus).toMatchObject({ unreadable: ['exams'], rescued: ['exams'] })
  expect((await record.makeBackup()).degrees[0].exams).toHaveLength(2)
  await record.resetUnreadable()
  expect([record.names(), storedNames(device)]).toEqual([
    ['A', 'B'],
    ['A', 'B']
  ])
})

test('one corrupt entry in the store is repaired from the copy, and its text set aside', async () => {
  const { device } = await withSaved('A', 'B', 'C')
  const text = device.disk.get('exams:v1').replace('"name":"B"', '"name":7')
  device.disk.set('exams:v1', text)
  const record = await reopen(device)
  expect([storedNames(device), await record.readDamagedTexts('exams')]).toEqual([['A', 'B', 'C'], [text]])
})

test('a damaged copy of a lost store is set aside before it is replaced', async () => {
  const { device } = await withSaved('A')
  const text = device.disk.get('exams:v1')
  device.disk = new Map()
  for (const [key, whole] of device.copy.disk)
    device.copy.disk.set(key, whole.replace(text, '[{"id":"A","na'))
  await (await reopen(device)).addExam('B', someDetails({ name: 'B' }))
  expect(await (await reopen(device)).readDamagedTexts('exams')).toEqual(['[{"id":"A","na'])
})

test('a snapshot that is cut short gives way to the one before it, and is written again', async () => {
  const { device } = await withSaved('A', 'B')
  for (const [key, text] of device.copy.disk)
    if (text.includes('"B"')) device.copy.disk.set(key, text.slice(0, -1))
  const withoutStore = memoryStore()
  withoutStore.copy.disk = new Map(device.copy.disk)
  expect((await openRecord(withoutStore)).names()).toEqual(['A'])
  await reopen(device)
  device.disk = new Map()
  expect(await reachableNames(await reopen(device))).toEqual([['A', 'B']])
})

test('a key that the store has dropped is put back', async () => {
  const { device } = await withSaved('A')
  device.disk.delete('exams:v1')
  await reopen(device)
  expect(storedNames(device)).toEqual(['A'])
})

test('an older snapshot stays within reach if the store is damaged', async () => {
  const { device, record } = await withSaved('A', 'B')
  device.copy.failsAt = (operation) => operation === 'write'
  await record.addExam('C', someDetails({ name: 'C' }))
  device.copy.failsAt = () => false
  device.disk.set('exams:v1', '[{"id":"A","na')
  await (await reopen(device)).addExam('D', someDetails({ name: 'D' }))
  expect(await reachableNames(await reopen(device))).toEqual([['D'], ['A', 'B']])
})

test('a snapshot that has missed a change catches up at the next start, even if the store is damaged', async () => {
  const { device, record } = await withSaved('A')
  device.copy.failsAt = (operation) => operation === 'write'
  await record.addExam('B', someDetails({ name: 'B' }))
  device.copy.failsAt = () => false
  device.disk.set('profile:v1', '{')
  expect(await (await reopen(device)).readDamagedTexts('profile')).toEqual(['{'])
  device.disk = new Map()
  expect((await reopen(device)).names()).toEqual(['A', 'B'])
})

test('a failed change does not come back from a snapshot that could not be put back or removed', async () => {
  const { device, record } = await withSaved('A')
  device.faultFor = (operation, key) => {
    if (operation !== 'write' || key !== 'exams:v1') return null
    device.copy.failsAt = () => true
    return 'refuse'
  }
  await expect(record.addExam('B', someDetails({ name: 'B' }))).rejects.toMatchObject({ code: 'writeFailed' })
  device.faultFor = device.copy.failsAt = () => null
  expect(await reachableNames(await reopen(device))).toEqual([['A']])
})

test.each([1, 6])('passing a planned exam makes at most 12 calls with %i degrees', async (count) => {
  const { device, record } = await withSaved('A')
  for (let degrees = 1; degrees < count; degrees++) {
    await record.startDegree('master')
    await record.addExam(`${degrees}`, someDetails())
  }
  const planned = aPlannedExam({ name: 'Logica', credits: 9 })
  await record.addPlanned(planned)
  const spies = [
    ...['getItem', 'setItem', 'removeItem', 'getAllKeys'].map((name) => jest.spyOn(device, name)),
    ...['read', 'write', 'remove', 'keys'].map((name) => jest.spyOn(device.copy, name))
  ]
  const { plan } = await record.addExam('passed', someDetails({ name: 'Logica', credits: 9 }), { planned })
  expect(plan.planned).toEqual([])
  expect(spies.flatMap(({ mock }) => mock.calls).length).toBeLessThanOrEqual(12)
})

test('a copy that fails in every way stops nothing, and catches up later', async () => {
  const { device } = await withSaved('A', 'B')
  device.copy.failsAt = () => true
  await (await reopen(device)).deleteExam('B')
  device.copy.failsAt = () => false
  expect((await reopen(device)).names()).toEqual(['A'])
  device.disk = new Map()
  expect((await reopen(device)).names()).toEqual(['A'])
})

test('a start that cannot read a newer copy leaves it for the next', async () => {
  const { device, record } = await withSaved('A')
  const flushed = new Map(device.disk)
  await record.addExam('B', someDetails({ name: 'B' }))
  device.disk = flushed
  device.copy.failsAt = (operation) => operation === 'read'
  await reopen(device)
  device.copy.failsAt = () => false
  expect((await reopen(device)).names()).toEqual(['A', 'B'])
})

test('a newer copy is shown and built on even if it cannot be put back at once', async () => {
  const { device } = await withSaved('A')
  device.disk = new Map()
  device.faultFor = (operation) => operation === 'write' && 'refuse'
  const record = await reopen(device)
  expect(record.names()).toEqual(['A'])
  device.faultFor = () => null
  await record.addExam('B', someDetails({ name: 'B' }))
  expect(storedNames(device)).toEqual(['A', 'B'])
})

test('two tabs that save at the same instant keep both exams', async () => {
  const device = memoryStore()
  const tabs = [await openRecord(device), await openRecord(device)]
  await Promise.all(tabs.map((tab, index) => tab.addExam(`${index}`, someDetails({ name: `Tab ${index}` }))))
  expect(storedNames(device)).toEqual(['Tab 0', 'Tab 1'])
})

test('a tab whose view of the store lags builds on the other tab’s change', async () => {
  const { device, record } = await withSaved('A')
  const other = await openRecord(device)
  const lagging = new Map(device.cache)
  await record.addExam('B', someDetails({ name: 'B' }))
  device.cache = lagging
  await other.addExam('C', someDetails({ name: 'C' }))
  expect(storedNames(device)).toEqual(['A', 'B', 'C'])
})
