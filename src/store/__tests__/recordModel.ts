// What the record should hold, as plain values. An operation changes them only once the store has confirmed it.
import { anExam, aPlannedExam } from '@/__tests__/support/builders'
import { EMPTY_PLAN } from '@/domain/graduation/plan'
import { EMPTY_PROFILE } from '@/domain/profile/profile'

const NAMES = ['Analisi', 'Fisica', 'Chimica', 'Logica', 'Reti', 'Storia']

const NOTHING = { exams: [], planned: [], firstName: null, offset: 0, lodeValue: 30 }

export const emptyModel = () => ({
  degrees: { first: NOTHING },
  /** The steps that Undo may still take back, in any tab. */
  offers: new Map(),
  serial: 0
})

// Putting the store and its copy together can change the stored order, which only breaks ties.
const byId = (items) => [...items].sort((a, b) => (a.id < b.id ? -1 : 1))

const withoutTimestamps = (exams) => exams.map(({ createdAt, updatedAt, ...exam }) => exam)

const valuesOf = ({ exams, profile, plan }) => ({
  exams: byId(withoutTimestamps(exams)),
  planned: byId(plan.planned),
  firstName: profile.firstName,
  offset: plan.rules.offset,
  lodeValue: plan.rules.lodeValue
})

export const valuesIn = ({ degrees }) =>
  Object.fromEntries(degrees.map((degree) => [degree.id, valuesOf(degree)]))

function confirmDegrees(model, degrees) {
  const before = model.degrees
  model.degrees = degrees
  const offers = [...model.offers.values()]
  const recordsPlanned = offers.some((offer) => offer.list && !isSafe(offer, degrees))
  for (const offer of offers) offer.mayEnd ||= recordsPlanned || !offer.list
  return before
}

/** Whether taking a step back would destroy no later work, and count nothing twice. */
function isSafe({ list, item, after, degreeId }, degrees) {
  if (!list) return JSON.stringify(degrees) === JSON.stringify(after)
  if (!degrees[degreeId]) return false
  const isNew = ({ id }) => !after[degreeId].exams.some((exam) => exam.id === id)
  return list === 'exams' || !degrees[degreeId].exams.some((exam) => exam.name === item.name && isNew(exam))
}

/** The degree on the tab's screen as an operation begins, which is the only one that it may change. */
export function degreeOnScreen(tab, model) {
  const { degreeId } = tab.state()
  const values = () => model.degrees[degreeId] ?? NOTHING
  return {
    tab,
    model,
    values,
    confirm(changes) {
      const { exams, planned, ...rest } = { ...values(), ...changes }
      const after = { exams: byId(exams), planned: byId(planned), ...rest }
      return confirmDegrees(model, { ...model.degrees, [degreeId]: after })
    },
    offer: (details) =>
      model.offers.set(tab.state().undoSteps.at(-1), { ...details, degreeId, after: model.degrees })
  }
}

/** Few names and dates, so that namesakes and twins are common. */
const nextExam = (model, { details, pick, name = NAMES[pick % NAMES.length] }) => ({
  ...details,
  id: `exam ${model.serial++}`,
  name,
  date: '2024-02-12'
})

const backedUpDegree = (model, operation, id) => ({
  id,
  exams: Array.from({ length: operation.pick % 8 }, () => anExam(nextExam(model, operation))),
  profile: { ...EMPTY_PROFILE, firstName: `Name ${model.serial++}` },
  plan: { ...EMPTY_PLAN, planned: [aPlannedExam({ credits: 1 })] }
})

/** From the tab's own screen, which may be behind the other tab. */
const chosen = (items, { pick }) => items[pick % items.length]?.id

async function add({ tab, model, values, confirm }, operation, plannedId) {
  const { id, ...details } = nextExam(model, operation)
  await tab.addExam(id, details, { planned: tab.state().plan.planned.find((exam) => exam.id === plannedId) })
  const { exams, planned } = values()
  confirm({ exams: [...exams, { id, ...details }], planned: planned.filter((exam) => exam.id !== plannedId) })
}

async function remove({ tab, values, confirm, offer }, list, id) {
  await (list === 'exams' ? tab.deleteExam(id) : tab.deletePlanned(id))
  const before = values()[list]
  confirm({ [list]: before.filter((exam) => exam.id !== id) })
  offer({ list, item: before.find((exam) => exam.id === id) })
}

async function importOne({ tab, model, values, confirm, offer }, operation, replaces) {
  const exam = nextExam(model, operation)
  await tab.importExams(
    (lists) => ({ ...lists, exams: [...(replaces ? [] : lists.exams), anExam(exam)] }),
    replaces
  )
  if (replaces) endOffers(model, tab)
  offer({ before: confirm({ exams: [...(replaces ? [] : values().exams), exam] }) })
}

function endOffers(model, tab) {
  for (const [step, { degreeId }] of model.offers)
    if (degreeId === tab.state().degreeId) model.offers.delete(step)
}

export const OPERATIONS = {
  add,
  pass: (open, operation) => add(open, operation, chosen(open.tab.state().plan.planned, operation)),
  delete: (open, operation) => remove(open, 'exams', chosen(open.tab.state().exams, operation)),
  unplan: (open, operation) => remove(open, 'planned', chosen(open.tab.state().plan.planned, operation)),
  import: (open, operation) => importOne(open, operation, false),
  replace: (open, operation) => importOne(open, operation, true),

  async edit({ tab, values, confirm }, operation) {
    const [id, { notes, credits }] = [chosen(tab.state().exams, operation), operation.details]
    await tab.editExam(id, { notes, credits })
    confirm({ exams: values().exams.map((exam) => (exam.id === id ? { ...exam, notes, credits } : exam)) })
  },

  async plan({ tab, values, confirm }, { pick }) {
    const exam = aPlannedExam({ name: NAMES[pick % NAMES.length], credits: 1 })
    await tab.addPlanned(exam)
    confirm({ planned: [...values().planned, exam] })
  },

  async profile({ tab, model, confirm }) {
    const firstName = `Name ${model.serial++}`
    await tab.saveProfile({ firstName })
    confirm({ firstName })
  },

  async rules({ tab, model, confirm }, { pick }) {
    const hundredths = ++model.serial % 300
    const rule = pick % 2 ? { offset: hundredths / 100 } : { lodeValue: (3000 + hundredths) / 100 }
    await tab.saveRules(rule)
    confirm(rule)
  },

  async deleteAll({ tab, model, confirm }) {
    await tab.deleteAllExams()
    endOffers(model, tab)
    confirm({ exams: [] })
  },

  async startDegree({ tab, model, values }) {
    const { degreeId } = await tab.startDegree('master')
    confirmDegrees(model, { ...model.degrees, [degreeId]: { ...NOTHING, firstName: values().firstName } })
  },

  async switch({ tab }, operation) {
    const id = chosen(tab.state().degrees, operation)
    expect((await tab.openDegree(id)).degreeId).toBe(id)
  },

  async deleteDegree({ tab, model }, operation) {
    const id = chosen(tab.state().degrees, operation)
    await tab.deleteDegree(id)
    const { [id]: gone, ...others } = model.degrees
    confirmDegrees(model, others)
  },

  async addDegree({ tab, model, offer }, operation) {
    const degree = backedUpDegree(model, operation, 'first')
    const { degreeId } = await tab.addDegree(degree)
    offer({ before: confirmDegrees(model, { ...model.degrees, [degreeId]: valuesOf(degree) }) })
  },

  async restore({ tab, model, offer }, operation) {
    const ids = [['first'], ['first', 'second'], ['second', 'third']][operation.pick % 3]
    const degrees = ids.map((id) => backedUpDegree(model, operation, id))
    await tab.restoreBackup({ createdAt: '2026-01-01T00:00:00.000Z', openId: ids[0], degrees })
    model.offers.clear()
    offer({ before: confirmDegrees(model, valuesIn({ degrees })) })
  },

  async undo({ tab, model, values, confirm }) {
    const step = tab.state().undoSteps.at(-1)
    if (!step) return 'nothing to undo'
    const undone = await tab.undo(step)
    const offered = model.offers.get(step)
    if (!undone) {
      expect(offered?.mayEnd ?? !offered).toBe(true)
      return 'undo too late'
    }
    expect(offered && isSafe(offered, model.degrees)).toBe(true)
    const { before, list, item } = offered
    model.offers.delete(step)
    if (before) confirmDegrees(model, before)
    else confirm({ [list]: [...values()[list], item] })
  }
}
