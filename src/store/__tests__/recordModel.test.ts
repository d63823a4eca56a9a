import { isDeepStrictEqual } from 'node:util'
import * as fc from 'fast-check'
import { anyDetails, SEEDED } from '@/__tests__/support/arbitraries'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { isEmptyRecord } from '@/services/storage/backupFile'
import { RecordError } from '@/services/storage/recordError'
import { openRecord, reachableRecords } from './openRecord'
import { degreeOnScreen, emptyModel, OPERATIONS, valuesIn } from './recordModel'

const RUNS = 20
const STEPS_PER_RUN = 150

const operationOf = (kinds) =>
  fc.record({
    kind: fc.constantFrom(...kinds.split(' ')),
    details: anyDetails,
    pick: fc.nat(),
    tab: fc.nat(1)
  })

const everyday = operationOf(
  'add add add edit delete delete undo undo undo plan pass unplan import profile rules switch'
)

// The operations of a burst start together, without waiting for one another.
const scenarioWith = (events) =>
  fc.record({
    steps: fc.array(
      fc.oneof(
        { weight: 14, arbitrary: fc.array(everyday, { minLength: 1, maxLength: 3 }) },
        { weight: 2, arbitrary: fc.tuple(operationOf('restore restore replace deleteAll')) },
        { weight: 2, arbitrary: fc.tuple(operationOf('startDegree addDegree deleteDegree'), everyday) },
        {
          weight: 3,
          arbitrary: fc.record({ event: fc.constantFrom(...events), addition: operationOf('add') })
        }
      ),
      { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN }
    ),
    dice: fc.infiniteStream(fc.noBias(fc.nat(999)))
  })

const revisionIn = (header) => JSON.parse(header ?? '{}').revision ?? 0
const isHeaderBehind = ({ disk, copy }) =>
  revisionIn(disk.get('record:revision')) < revisionIn(copy.disk.get('snapshot-header'))

/** A phone keeps failed writes in its cache and fails reads. A browser has two tabs. Both have a copy that fails. */
function unreliableWorld(isPhone, roll) {
  const device = memoryStore()
  const world = { device, roll, isPhone, model: emptyModel(), tabs: [], earlierDisks: [], storeIsWhole: true }
  device.wait = async () => {
    for (let ticks = roll() % 4; ticks > 0; ticks--) await null
  }
  device.faultFor = (access, key) => {
    const luck = world.calm ? 999 : roll()
    if (access === 'read')
      return (
        (key === world.unreadableKey || (isPhone && luck < 1 && roll() < 300)) &&
        (world.readFailed = true) &&
        'drop'
      )
    if (world.readFailed && !world.calm) world.wroteAfterFailedRead = true
    world.earlierDisks = [...world.earlierDisks.slice(-30), device.disk]
    return luck < 60 && (world.writeFailed = true) && (isPhone && luck < 30 ? 'cache' : 'refuse')
  }
  // At random, it fails only while the store is whole: nothing could be shown if both were out of reach.
  // A store that has missed a header would diverge from an unreadable copy, which `losingUnseen` tries.
  const chanceOf = (access) => (access === 'write' ? 30 : isHeaderBehind(device) ? 0 : 8)
  device.copy.failsAt = (access) =>
    (world.copyIsDown || (!world.calm && world.storeIsWhole && roll() < chanceOf(access))) &&
    (world.copyFailed = true)
  return world
}

async function restart(world) {
  Object.assign(world, { readFailed: false, tabs: [] })
  world.device.restart()
  world.model.offers.clear()
  for (let tab = world.isPhone ? 1 : 2; tab > 0; tab--) world.tabs.push(await openRecord(world.device))
}

async function calmly(world, task) {
  Object.assign(world, { calm: true })
  world.device.quota = Infinity
  await task()
  world.calm = false
}

/** A loss is survivable once the copy has caught up, which one start without faults must see to. */
async function lose(world, loss) {
  if (world.copyFailed) {
    await calmly(world, () => restart(world))
    world.earlierDisks = []
  }
  Object.assign(world, { copyFailed: false, storeIsWhole: false })
  world.device.disk = new Map(loss(world))
}

const LOSSES = {
  store: () => [],
  writes: ({ earlierDisks, device, roll }) => earlierDisks[roll() % earlierDisks.length] ?? device.disk,
  entry: ({ device }) =>
    [...device.disk].map(([key, text]) => [
      key,
      key === 'exams:v1' ? text.replace('"credits"', '"cr"') : text
    ])
}

const losing = (loss) => (world) => lose(world, loss).then(() => restart(world))

/** The record goes on from what the store has left. If that was not all, both records must be within reach. */
const losingUnseen = (loss) => async (world, addition) => {
  const { model } = world
  const confirmed = model.degrees
  const wasEmpty = isEmptyRecord(await stateOnDisk(world.device, { withCopy: true }))
  await lose(world, loss)
  await calmly(world, async () => {
    world.copyIsDown = true
    await restart(world)
    model.degrees = valuesIn(world.tabs[0].state())
    const hasDiverged = !isEqual(model.degrees, confirmed)
    await OPERATIONS.add(degreeOnScreen(world.tabs[0], model), { ...addition, name: 'Never planned' })
    world.copyIsDown = false

    await restart(world)
    const reachable = (await reachableRecords(world.tabs[0])).map(valuesIn)
    expect(reachable).toContainEqual(model.degrees)
    if (hasDiverged && !wasEmpty) expect(reachable).toContainEqual(confirmed)
    expect([model.degrees, confirmed]).toContainEqual(reachable[0])
    model.degrees = reachable[0]
  })
}

const EVENTS = {
  restart,
  lostStore: losing(LOSSES.store),
  lostWrites: losing(LOSSES.writes),
  damagedEntry: losing(LOSSES.entry),
  lostStoreWhileCopyIsDown: losingUnseen(LOSSES.store),
  lostWritesWhileCopyIsDown: losingUnseen(LOSSES.writes),

  async unreadableStore(world) {
    await lose(world, ({ device }) => device.disk)
    await calmly(world, async () => {
      world.unreadableKey = 'exams:v1'
      await restart(world)
      world.unreadableKey = null
      expect(valuesIn(world.tabs[0].state())).toEqual(world.model.degrees)
      await world.tabs[0].resetUnreadable()
    })
    world.readFailed = false
  },

  nearlyFull: ({ device, roll }) => void (device.quota = device.size() + (roll() % 4) * roll())
}

async function perform(world, operations, count) {
  const { tabs, model, storeIsWhole } = world
  world.writeFailed = false
  // What the copy tells once it can be read again may end an offer, and Undo then says so.
  for (const offer of model.offers.values()) offer.mayEnd ||= world.copyFailed
  const tabOf = ({ tab }) => tabs[tab % tabs.length]
  const results = await Promise.allSettled(
    operations.map((each) => OPERATIONS[each.kind](degreeOnScreen(tabOf(each), model), each))
  )

  for (const [index, { value, reason }] of results.entries()) {
    const { kind } = operations[index]
    if (reason && !(reason instanceof RecordError)) throw reason
    const full = reason?.code === 'writeFailed' && !world.writeFailed
    if (full && storeIsWhole) expect(kind).not.toMatch(/^(delete|deleteAll|deleteDegree|unplan)$/)
    count(full ? 'full' : (reason?.code ?? value ?? kind))
  }
  // Another tab learns that its offers have ended from the store or the copy, one of which must take the news.
  if (world.writeFailed && operations.some(({ kind }) => /restore|replace|deleteAll/.test(kind)))
    await restart(world)
}

/** What a start would find if nothing failed. */
async function stateOnDisk(device, { withCopy }) {
  const clone = memoryStore(Object.fromEntries(device.disk))
  if (withCopy) clone.copy.disk = new Map(device.copy.disk)
  return (await openRecord(clone)).state()
}

const onDisk = (device, options) => stateOnDisk(device, options).then(valuesIn)

const isEqual = (a, b) => isDeepStrictEqual(JSON.parse(JSON.stringify(a)), JSON.parse(JSON.stringify(b)))

async function check(world) {
  const { device, model, tabs, roll } = world
  // Half of the time a tab stays behind, as one in the background does.
  const tab = tabs[roll() % 4]
  await tab?.refresh()
  if (tab && !world.readFailed) expect(valuesIn(tab.state())).toEqual(model.degrees)
  expect(await onDisk(device, { withCopy: true })).toEqual(model.degrees)
  const inStore = await onDisk(device, { withCopy: false })
  if (world.storeIsWhole) expect(inStore).toEqual(model.degrees)
  else world.storeIsWhole = isEqual(inStore, model.degrees)
  expect(world.wroteAfterFailedRead).toBeUndefined()
}

test.each([
  ['a phone', ['unreadableStore'], ['unreadable']],
  ['two browser tabs', ['nearlyFull', 'nearlyFull'], ['full', 'undo too late']]
])('over unreliable storage, %s hold exactly what was confirmed', async (name, ownEvents, ownOutcomes) => {
  const events = [...Object.keys(EVENTS).filter((event) => !/unreadable|Full/.test(event)), ...ownEvents]
  const counts = {}
  const count = (outcome) => (counts[outcome] = (counts[outcome] ?? 0) + 1)

  await fc.assert(
    fc.asyncProperty(scenarioWith(events), async ({ steps, dice }) => {
      const world = unreliableWorld(name === 'a phone', () => dice.next().value)
      await restart(world)
      for (const step of steps) {
        if (step.event) {
          await EVENTS[step.event](world, step.addition)
          count(step.event)
        } else await perform(world, step, count)
        await check(world)
      }
    }),
    { ...SEEDED, numRuns: RUNS, endOnFailure: true }
  )

  for (const outcome of [
    ...Object.keys(OPERATIONS),
    ...events,
    ...ownOutcomes,
    'writeFailed',
    'examGone',
    'otherDegreeOpen'
  ])
    expect([outcome, counts[outcome] > 10]).toEqual([outcome, true])
})
