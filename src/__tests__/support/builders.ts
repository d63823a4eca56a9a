import { EMPTY_DEGREE } from '../../domain/degrees/degree'

let serial = 0

export const someDetails = (overrides = {}) => ({
  name: 'Analisi I',
  date: '2024-02-12',
  credits: 9,
  resultKind: 'grade',
  grade: 28,
  lode: false,
  courseYear: 1,
  examType: 'mandatory',
  notes: null,
  ...overrides
})

export const anExam = (overrides = {}) => ({
  id: `exam-${++serial}`,
  ...someDetails(),
  createdAt: '2024-03-01T10:00:00.000Z',
  updatedAt: '2024-03-01T10:00:00.000Z',
  ...overrides
})

export const IDONEITA = { resultKind: 'idoneita', grade: null }
export const RICONOSCIUTO = { resultKind: 'riconosciuto', grade: null }

/** Weighted mean 27.60, weighted base 101.20, 18 credits. */
export const threeExams = () => [
  anExam({ name: 'Analisi I', date: '2024-02-12', credits: 9, grade: 30, lode: true }),
  anExam({ name: 'Fisica I', date: '2024-06-14', credits: 6, grade: 24 }),
  anExam({
    name: 'Inglese B2',
    date: '2025-01-20',
    credits: 3,
    ...IDONEITA,
    courseYear: 2,
    examType: 'other'
  })
]

/** Named "Esame 1" onwards, one a day from 2010, oldest first. */
export const manyExams = (count) =>
  Array.from({ length: count }, (_, index) =>
    anExam({
      name: `Esame ${index + 1}`,
      date: new Date(Date.UTC(2010, 0, 1 + index)).toISOString().slice(0, 10),
      credits: 1 + (index % 12),
      grade: 18 + ((index * 7) % 13),
      courseYear: 1 + (index % 6),
      examType: ['mandatory', 'mandatory', 'elective', 'other'][index % 4]
    })
  )

export const detailsOf = ({ id, createdAt, updatedAt, ...details }) => details

export const aPlannedExam = (overrides = {}) => ({
  id: `planned-${++serial}`,
  name: `Esame ${serial}`,
  credits: 6,
  graded: true,
  grade: null,
  lode: false,
  date: null,
  notes: null,
  attempts: [],
  ...overrides
})

export const aDeadline = (overrides = {}) => ({
  id: `deadline-${++serial}`,
  name: null,
  credits: 30,
  from: null,
  by: '2025-08-10',
  countsRecognised: false,
  ...overrides
})

export const aDegree = ({ profile, plan, ...overrides } = {}) => ({
  id: `degree-${++serial}`,
  exams: [],
  profile: { ...EMPTY_DEGREE.profile, ...profile },
  plan: { ...EMPTY_DEGREE.plan, ...plan },
  ...overrides
})
