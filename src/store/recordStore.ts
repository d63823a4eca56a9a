import { create } from 'zustand'
import type { Exam, ExamDetails } from '@/domain/exam'
import { notYetRecorded } from '@/domain/examMatching'
import { MAX_EXAMS } from '@/domain/limits'
import { EMPTY_PROFILE, type Profile, type ProfileDetails } from '@/domain/profile'
import { RecordError } from '@/services/storage/recordError'
import type { RecordPart, RecordStorage, StorageStatus } from '@/services/storage/recordStorage'
import type { SaveOptions } from '@/services/storage/storedValue'

/** A deleted exam and its place in the stored list. */
export type Deletion = { exam: Exam; index: number }

export type ImportMode = 'append' | 'appendNew' | 'replace'

type RecordState = {
  loaded: boolean
  exams: readonly Exam[]
  profile: Profile
  storageStatus: StorageStatus
  undoOffer: Deletion | null
}

export const withRestored = (exams: readonly Exam[], { exam, index }: Deletion) =>
  exams.some(({ id }) => id === exam.id) ? exams : [...exams.slice(0, index), exam, ...exams.slice(index)]

function locate(exams: readonly Exam[], id: string): Deletion {
  const index = exams.findIndex((exam) => exam.id === id)
  const exam = exams[index]
  if (!exam) throw new RecordError('examGone')
  return { exam, index }
}

/** Every action either takes effect, in storage first and then on screen, or rejects with a `RecordError`. */
export function createRecordStore(storage: RecordStorage, newId: () => string) {
  const useStore = create<RecordState>(() => ({
    loaded: false,
    exams: [],
    profile: EMPTY_PROFILE,
    storageStatus: { unreadable: [], damaged: [] },
    undoOffer: null
  }))
  const { getState, setState } = useStore

  let queue: Promise<unknown> = Promise.resolve()
  /** What the running action has confirmed so far. It is shown in one update when the action ends. */
  let confirmed: Partial<RecordState> = {}

  /** Runs actions one at a time, in order, so that none builds on a list that another is replacing. */
  function queued<Args extends unknown[], Result>(action: (...args: Args) => Promise<Result>) {
    async function run(args: Args) {
      try {
        return await action(...args)
      } finally {
        const storageStatus = await storage.getStatus()
        const statusChanged = JSON.stringify(storageStatus) !== JSON.stringify(getState().storageStatus)
        const update = statusChanged ? { ...confirmed, storageStatus } : confirmed
        confirmed = {}
        setState(update)
      }
    }
    return (...args: Args): Promise<Result> => {
      const result = queue.then(() => run(args))
      queue = result.catch(() => undefined)
      return result
    }
  }

  const latestExams = async () => (confirmed.exams = await storage.getExams())
  const latestProfile = async () => (confirmed.profile = await storage.getProfile())

  async function changeExams(change: (exams: readonly Exam[]) => readonly Exam[], options?: SaveOptions) {
    const before = await latestExams()
    const after = change(before)
    if (after.length > MAX_EXAMS && after.length > before.length) throw new RecordError('tooManyExams')
    await storage.saveExams(after, options)
    confirmed.exams = after
    return { before, after }
  }

  async function load() {
    // A value that cannot be read shows as a notice, by way of `storageStatus`.
    await Promise.allSettled([latestExams(), latestProfile()])
    confirmed.loaded = true
  }

  const timestamp = () => new Date().toISOString()
  const newExam = (id: string, details: ExamDetails, now: string): Exam => ({
    id,
    ...details,
    createdAt: now,
    updatedAt: now
  })

  const actions = {
    load: queued(load),

    /** The caller chooses the id, so that saving one form twice makes one exam. */
    addExam: queued(async (id: string, details: ExamDetails) => {
      const exam = newExam(id, details, timestamp())
      return (await changeExams((exams) => [...exams.filter((other) => other.id !== id), exam])).after
    }),

    editExam: queued(async (id: string, changes: Partial<ExamDetails>) => {
      const { after } = await changeExams((exams) => {
        const { exam } = locate(exams, id)
        return exams.map((other) =>
          other === exam ? { ...exam, ...changes, updatedAt: timestamp() } : other
        )
      })
      return after
    }),

    deleteExam: queued(async (id: string) => {
      const { before } = await changeExams((exams) => {
        const { exam } = locate(exams, id)
        return exams.filter((other) => other !== exam)
      })
      confirmed.undoOffer = locate(before, id)
    }),

    /** Resolves to false if the deletion can no longer be undone. */
    undoDeletion: queued(async (deletion: Deletion) => {
      if (getState().undoOffer !== deletion) return false
      await changeExams((exams) => withRestored(exams, deletion))
      confirmed.undoOffer = null
      return true
    }),

    withdrawUndo(deletion: Deletion) {
      if (getState().undoOffer === deletion) setState({ undoOffer: null })
    },

    deleteAllExams: queued(async () => {
      await changeExams(() => [], { discardDamaged: true })
      confirmed.undoOffer = null
    }),

    /** Resolves to the number of exams that were added. */
    importExams: queued(async (incoming: readonly ExamDetails[], mode: ImportMode) => {
      const now = timestamp()
      const { before, after } = await changeExams((exams) => {
        const wanted = mode === 'appendNew' ? notYetRecorded(incoming, exams) : incoming
        const added = wanted.map((details) => newExam(newId(), details, now))
        return mode === 'replace' ? added : [...exams, ...added]
      })
      if (mode !== 'replace') return after.length - before.length
      confirmed.undoOffer = null
      return after.length
    }),

    saveProfile: queued(async (changes: Partial<ProfileDetails>) => {
      const profile = { ...(await latestProfile()), ...changes, updatedAt: timestamp() }
      await storage.saveProfile(profile)
      confirmed.profile = profile
    }),

    readDamagedTexts: queued(storage.getDamagedTexts),

    discardDamaged: queued(async (part: RecordPart) => {
      if (part === 'exams') await changeExams((exams) => exams, { discardDamaged: true })
      else await storage.saveProfile(await latestProfile(), { discardDamaged: true })
    }),

    resetUnreadable: queued(async () => {
      await storage.resetUnreadable()
      await load()
    })
  }

  return { useStore, actions }
}
