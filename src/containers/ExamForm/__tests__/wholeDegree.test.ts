import * as fc from 'fast-check'
import { SEEDED } from '@/__tests__/support/arbitraries'
import { bruteForce } from '@/__tests__/support/bruteForce'
import { anExam, aPlannedExam } from '@/__tests__/support/builders'
import { anyPlan, figuresOf } from '@/__tests__/support/plans'
import { showToast } from '@/components/overlays/Toasts'
import { joinDay } from '@/domain/calendarDay'
import { statsOf } from '@/domain/exams/statistics'
import { degreeCreditsOf } from '@/domain/graduation/degreeCredits'
import { forecastOf, openQuestion } from '@/domain/graduation/forecast'
import { NOT_TRIED } from '@/domain/planned/plannedExam'
import { read } from '@/domain/importing/__tests__/readings'
import { NO_CHOICES } from '@/domain/importing/compare/choices'
import { compareRows } from '@/domain/importing/compare/compareRows'
import { importChange } from '@/domain/importing/compare/importChange'
import { exportExams } from '@/domain/importing/csvExport'
import { canLink, linkOptions, replaceable, retakeOf } from '@/domain/saving/examEntry'
import { gradeEffectOf, sideOf } from '@/domain/saving/gradeEffect'
import { i18n } from '@/languages/i18n'
import { sentenceText } from '@/languages/sentence'
import { verdictSentence } from '@/languages/verdictText'
import { FORMATS } from '@/services/storage/formats'
import { currentRecord, record } from '@/store/record'
import { exams, openForm, planned, startWith } from './formState'

jest.mock('@/components/overlays/Toasts', () => ({ showToast: jest.fn() }))

const REQUIRED = 120

// A course has two spellings that a student would call the same, and a shorter name that is only similar.
const courseName = ({ course, spelling }) =>
  [`Corso ${course} I`, `corso${course} 1`, `Cor ${course}`][spelling]

const anyStep = fc.record({
  kind: fc.constantFrom(
    ...'add add add pass pass retake edit edit delete undo plan plan plan guess unplan import ungraded attempt moveBack'.split(
      ' '
    )
  ),
  gestures: fc.array(
    fc.constantFrom(...'name credits credits credits suggest link link none end notes'.split(' ')),
    {
      maxLength: 4
    }
  ),
  ending: fc.constantFrom('save', 'save', 'saveAndAdd', 'saveAndAdd', 'refuse'),
  pick: fc.nat(1000),
  course: fc.integer({ min: 10, max: 29 }),
  spelling: fc.nat(2),
  credits: fc.constantFrom(3, 6, 6, 9, 9, 12),
  mark: fc.integer({ min: 18, max: 33 })
})

/** 31 stands for 30L, 32 for a pass without a grade and 33 for a grade that is switched off. */
const resultOf = ({ mark, pick }) =>
  mark === 32
    ? { resultKind: pick % 3 === 0 ? 'idoneita' : 'riconosciuto', replacesUngraded: pick % 3 === 1 }
    : { resultKind: 'grade', grade: { 31: '30L', 33: 25 }[mark] ?? mark, inAverage: mark !== 33 }

const creditsIn = (list) => list.reduce((sum, { credits }) => sum + credits, 0)
const picked = (list, { pick }) => list[pick % list.length]

const figuresIn = (lists) => [
  statsOf(lists.exams),
  figuresOf(lists.exams, { ...currentRecord().plan, planned: lists.planned }, REQUIRED),
  lists.planned.map(({ id, credits }) => [id, credits])
]

const worded = (forecast, plan) => forecast && sentenceText(verdictSentence(i18n.t, forecast, plan))

/** Home and Graduation word the same stored forecast, and hold it back by the same question. */
const verdictOnHome = (plan = currentRecord().plan) =>
  openQuestion(plan, REQUIRED) ? undefined : worded(forecastOf(exams(), plan, REQUIRED), plan)

function verdictInForm(before, preview) {
  const { plan } = currentRecord()
  const sides = { before: sideOf(before, plan), after: sideOf(preview, plan) }
  const effect = gradeEffectOf({
    occasion: 'saving',
    ...sides,
    requiredCredits: REQUIRED,
    today: '2027-01-10'
  })
  return worded(effect.forecast, effect.plan)
}

const optionsIn = (form) =>
  canLink(form.draft(), form.state().form.context.original)
    ? linkOptions(form.draft(), form.state().form.context)
    : []

const GESTURES = {
  name: (form, step) => form.type({ name: courseName(step) }),
  credits: (form, { credits }) => form.type({ credits }),
  notes: (form, { pick }) => form.type({ notes: `Nota ${pick % 5}` }),
  end: (form) => form.type({ endsPlanned: true }),
  none: (form) => form.link({}),
  link: (form, step) => form.link({ planned: picked(optionsIn(form), step) }),
  suggest: (form, step) =>
    step.kind !== 'edit' && planned().length > 0 && form.suggest(picked(planned(), step))
}

async function fillIn(form, step) {
  const retaken = step.kind === 'retake' && picked(exams(), step)
  if (form.draft().name === '') await form.type({ name: retaken ? retaken.name : courseName(step) })
  const { context } = form.state().form
  if (retaken)
    await form.link(retakeOf(picked(replaceable(form.draft(), context), step), form.draft(), context))
  if (context.original && step.spelling === 0) {
    await form.type({ credits: context.original.credits + 1 })
    await GESTURES.link(form, step)
  }
  for (const gesture of step.gestures) await GESTURES[gesture](form, step)
  if (form.draft().name === '') await GESTURES.name(form, step)
  if (form.draft().credits === '') await GESTURES.credits(form, step)
  await form.type(resultOf(step))
}

/** Saves or refuses, and checks the record against what the form showed. Resolves to the kinds of saving that it saw. */
async function submit(form, step, ending) {
  const before = { exams: exams(), planned: planned() }
  let { preview } = form.state()
  let named = form.target()
  const { id } = form.state()
  await form[ending]()
  const question = form.question()
  if (question) {
    expect({ exams: exams(), planned: planned() }).toEqual(before)
    named = step.pick % 3 === 0 ? {} : { planned: optionsIn(form)[0] }
    // The answer must save what the form shows with that link.
    await form.link(named)
    preview = form.state().preview
    await form.answer(named)
  }

  expect(showToast.mock.lastCall[0]).toMatch(/success|lode/)
  if (ending === 'refuse') expect(statsOf(exams())).toEqual(statsOf(before.exams))
  else expect(figuresIn({ exams: exams(), planned: planned() })).toEqual(figuresIn(preview))
  if (ending !== 'refuse') expect(verdictInForm(before, preview)).toBe(verdictOnHome())
  const unnamed = (list) =>
    list.filter((exam) => ![id, named.planned?.id, named.replaced?.id].includes(exam.id))
  expect([unnamed(exams()), unnamed(planned())]).toEqual([unnamed(before.exams), unnamed(before.planned)])
  if (ending === 'saveAndAdd') expect(form.target()).toEqual({})

  const stays = planned().some((exam) => exam.id === named.planned?.id)
  const link = named.replaced ? 'retake' : named.planned ? (stays ? 'stays' : 'passed') : 'none'
  return [question, `${ending} ${link}`, step.kind === 'edit' && `edit ${link}`]
}

/** Appends a list of one exam, which the student says is neither a recorded nor a planned one that it resembles. */
async function importOne(step) {
  const exam = anExam({ name: courseName(step), credits: step.credits, grade: Math.min(step.mark, 30) })
  const { valid, notPassed } = await read(exportExams([exam]).slice(1))
  const [{ line }] = valid
  const choices = {
    ...NO_CHOICES,
    decisions: new Map([[line, 'add']]),
    planAnswers: new Map([[line, 'another']])
  }
  await record.importExams((lists, stamp) =>
    importChange(
      { ...choices, mode: 'append', rows: compareRows(valid, lists.exams), notPassed },
      lists,
      stamp
    )
  )
}

async function takeOutsideForm(step) {
  const { kind, credits, mark, course, pick } = step
  const [exam, toTake, undoStep] = [
    picked(exams(), step),
    picked(planned(), step),
    currentRecord().undoSteps.at(-1)
  ]
  const total = creditsIn([...exams(), ...planned()])
  if (kind === 'import') await importOne(step)
  if (kind === 'delete' && exam) await record.deleteExam(exam.id)
  if (kind === 'undo' && undoStep) await record.undo(undoStep)
  if (kind === 'plan')
    await record.addPlanned(
      aPlannedExam({ name: courseName({ course, spelling: 0 }), credits, graded: mark < 32 })
    )
  if (kind === 'guess' && toTake) await record.editPlanned(toTake.id, { grade: mark > 30 ? null : mark })
  if (kind === 'unplan' && toTake) await record.deletePlanned(toTake.id)
  if (kind === 'ungraded') await record.updatePlan((plan) => ({ ...plan, ungradedTotal: 2 * credits }))
  if (kind === 'moveBack' && exam) await record.moveBack(exam.id, pick % 2 === 0 && exam.grade !== null)
  if (kind === 'attempt' && toTake) {
    const outcome = [{}, { outcome: 'waiting' }, { outcome: 'part', grade: 27 }][step.spelling]
    await record.noteAttempt(
      toTake.id,
      { date: joinDay(2025, 1, course - 9), grade: null, ...outcome },
      '2090-01-01'
    )
  }
  if (['attempt', 'moveBack'].includes(kind)) expect(creditsIn([...exams(), ...planned()])).toBe(total)
}

/** Returns the verdict, once the record is known to load again whole, add up, and agree with the brute force. */
function checkRecord() {
  const { plan } = currentRecord()
  const { passed, planned: toTake, rest, ungraded, surplus } = degreeCreditsOf(exams(), plan, REQUIRED)
  expect([passed, toTake]).toEqual([creditsIn(exams()), creditsIn(planned())])
  expect(passed + toTake + rest + ungraded).toBe(toTake > 0 ? REQUIRED + surplus : Math.max(REQUIRED, passed))

  const loaded = (part) => FORMATS[part].load(JSON.parse(JSON.stringify(currentRecord()[part])))
  expect([loaded('exams'), loaded('plan')]).toEqual(
    [exams(), plan].map((value) => ({ value, damaged: false }))
  )
  const untried = { ...plan, planned: planned().map((exam) => ({ ...exam, ...NOT_TRIED })) }
  expect(verdictOnHome()).toBe(verdictOnHome(untried))
  const lists = { exams: exams(), planned: planned() }
  expect(verdictInForm(lists, lists)).toBe(verdictOnHome())

  const figures = figuresOf(exams(), plan, REQUIRED)
  expect(figures).toEqual(bruteForce(exams(), plan, REQUIRED).figures)
  return figures.verdict
}

test('through whole degrees, Save stores the previewed figures and changes no exam that the form did not name', async () => {
  const seen = new Set()
  await fc.assert(
    fc.asyncProperty(
      anyPlan,
      fc.array(fc.noBias(anyStep), { minLength: 90, maxLength: 90 }),
      async (plan, steps) => {
        await startWith({ ...plan, planned: [], requiredCredits: REQUIRED })
        /** It is the form that “Save and add another” has left open. */
        let open
        for (const step of steps) {
          const { kind } = step
          const [original, passed] = [
            kind === 'edit' && picked(exams(), step),
            kind === 'pass' && picked(planned(), step)
          ]
          const isNew = ['add', 'retake'].includes(kind)
          if (!isNew) open = void open?.close()
          if (isNew || original || passed) {
            const form = open ?? openForm({ original: original || undefined, passed: passed || undefined })
            const ending = original || (step.ending === 'refuse' && step.mark > 30) ? 'save' : step.ending
            await fillIn(form, step)
            for (const saving of await submit(form, step, ending)) seen.add(saving)
            open = ending === 'saveAndAdd' ? form : void form.close()
          } else await takeOutsideForm(step)
          seen.add(checkRecord())
        }
        open?.close()
      }
    ),
    { ...SEEDED, numRuns: 6, endOnFailure: true }
  )
  const savings = ['save', 'saveAndAdd', 'refuse'].flatMap((ending) =>
    ['none', 'stays', 'retake'].map((link) => `${ending} ${link}`)
  )
  const others = ['save passed', 'saveAndAdd passed', 'edit passed', 'edit stays', 'similar', 'surplus']
  const wanted = [...savings, ...others, 'average', 'safe', 'lodi', 'short']
  expect(wanted.filter((kind) => !seen.has(kind))).toEqual([])
})
