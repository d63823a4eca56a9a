// What the record should hold, as plain values. An operation changes them only once the store has confirmed it.
import { anExam, aPlannedExam } from '@/__tests__/support/builders'
import { EMPTY_PLAN } from '@/domain/graduation/plan'
import { EMPTY_PROFILE } from '@/domain/profile/profile'

const NAMES = ['Analisi', 'Fisica', 'Chimica', 'Logica', 'Reti', 'Storia']

export const emptyModel = () => ({
  values: { exams: [], planned: [], firstName: null, offset: 0, lodeValue: 30 },
  /** The steps that Undo may still take back, in any tab. */
  offers: new Map(),
  serial: 0
})

// Putting the store and its copy together can change the stored order, which only breaks ties.
const byId = (items) => [...items].sort((a, b) => (a.id < b.id ? -1 : 1))

const withoutTimestamps = (exams) => exams.map(({ createdAt, updatedAt, ...exam }) => exam)

export const valuesIn = ({ exams, profile, plan }) => ({
  exams: byId(withoutTimestamps(exams)),
  planned: byId(plan.planned),
  firstName: profile.firstName,
  offset: plan.rules.offset,
  lodeValue: plan.rules.lodeValue
})

function confirm(model, changes) {
  const before = model.values
  const after = { ...before, ...changes }
  model.values = { ...after, exams: byId(after.exams), planned: byId(after.planned) }
  const offers = [...model.offers.values()]
  const recordsPlanned = offers.some((offer) => offer.list && !isSafe(offer, model.values))
  for (const offer of offers) offer.mayEnd ||= recordsPlanned || !offer.list
  return before
}

const offer = (model, tab, details) =>
  model.offers.set(tab.state().undoSteps.at(-1), { ...details, after: model.values })

/** Whether taking a step back would destroy no later work, and count nothing twice. */
function isSafe({ list, item, after }, values) {
  if (!list) return JSON.stringify(values) === JSON.stringify(after)
  const isNew = ({ id }) => !after.exams.some((exam) => exam.id === id)
  return list === 'exams' || !values.exams.some((exam) => exam.name === item.name && isNew(exam))
}

/** Few names and dates, so that namesakes and twins are common. */
const nextExam = (model, { details, pick, name = NAMES[pick % NAMES.length] }) => ({
  ...details,
  id: `exam ${model.serial++}`,
  name,
  date: '2024-02-12'
})

/** From the tab's own screen, which may be behind the other tab. */
const chosen = (items, { pick }) => items[pick % items.length]?.id

async function add(tab, model, operation, plannedId) {
  const { id, ...details } = nextExam(model, operation)
  const after = await tab.addExam(id, details, plannedId)
  const { exams, planned } = model.values
  // Which of several namesakes goes depends on their stored order, which the model does not keep.
  const isGone = ({ id, name }) => name === details.name && !after.plan.planned.some((exam) => exam.id === id)
  const passed = planned.find(isGone) ?? planned.find((exam) => exam.id === plannedId)
  confirm(model, {
    exams: [...exams, { id, ...details }],
    planned: planned.filter((exam) => exam !== passed)
  })
}

async function remove(tab, model, list, id) {
  await (list === 'exams' ? tab.deleteExam(id) : tab.deletePlanned(id))
  const before = confirm(model, { [list]: model.values[list].filter((exam) => exam.id !== id) })[list]
  offer(model, tab, { list, item: before.find((exam) => exam.id === id) })
}

async function importOne(tab, model, operation, replaces) {
  const exam = nextExam(model, operation)
  await tab.importExams(
    (lists) => ({ ...lists, exams: [...(replaces ? [] : lists.exams), anExam(exam)] }),
    replaces
  )
  if (replaces) model.offers.clear()
  offer(model, tab, { before: confirm(model, { exams: [...(replaces ? [] : model.values.exams), exam] }) })
}

export const OPERATIONS = {
  add,
  pass: (tab, model, operation) => add(tab, model, operation, chosen(tab.state().plan.planned, operation)),
  delete: (tab, model, operation) => remove(tab, model, 'exams', chosen(tab.state().exams, operation)),
  unplan: (tab, model, operation) =>
    remove(tab, model, 'planned', chosen(tab.state().plan.planned, operation)),
  import: (tab, model, operation) => importOne(tab, model, operation, false),
  replace: (tab, model, operation) => importOne(tab, model, operation, true),

  async edit(tab, model, operation) {
    const [id, { notes, credits }] = [chosen(tab.state().exams, operation), operation.details]
    await tab.editExam(id, { notes, credits })
    confirm(model, {
      exams: model.values.exams.map((exam) => (exam.id === id ? { ...exam, notes, credits } : exam))
    })
  },

  async plan(tab, model, { pick }) {
    const exam = aPlannedExam({ name: NAMES[pick % NAMES.length], credits: 1 })
    await tab.addPlanned(exam)
    confirm(model, { planned: [...model.values.planned, exam] })
  },

  async profile(tab, model) {
    const firstName = `Name ${model.serial++}`
    await tab.saveProfile({ firstName })
    confirm(model, { firstName })
  },

  async rules(tab, model, { pick }) {
    const hundredths = ++model.serial % 300
    const rule = pick % 2 ? { offset: hundredths / 100 } : { lodeValue: (3000 + hundredths) / 100 }
    await tab.saveRules(rule)
    confirm(model, rule)
  },

  async deleteAll(tab, model) {
    await tab.deleteAllExams()
    model.offers.clear()
    confirm(model, { exams: [] })
  },

  async restore(tab, model, operation) {
    const backup = {
      createdAt: '2026-01-01T00:00:00.000Z',
      exams: Array.from({ length: operation.pick % 8 }, () => anExam(nextExam(model, operation))),
      profile: { ...EMPTY_PROFILE, firstName: `Name ${model.serial++}` },
      plan: { ...EMPTY_PLAN, planned: [aPlannedExam({ credits: 1 })] }
    }
    await tab.restoreBackup(backup)
    model.offers.clear()
    offer(model, tab, { before: confirm(model, valuesIn(backup)) })
  },

  async undo(tab, model) {
    const step = tab.state().undoSteps.at(-1)
    if (!step) return 'nothing to undo'
    const undone = await tab.undo(step)
    const offered = model.offers.get(step)
    if (!undone) {
      expect(offered?.mayEnd ?? !offered).toBe(true)
      return 'undo too late'
    }
    expect(offered && isSafe(offered, model.values)).toBe(true)
    const { before, list, item } = offered
    model.offers.delete(step)
    confirm(model, before ?? { [list]: [...model.values[list], item] })
  }
}
