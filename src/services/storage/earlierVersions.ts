import type { BackupLog } from '@/domain/backups/backupLog'
import { examsOf, isDegreeEmpty } from '@/domain/degrees/degree'
import type { Backup } from './backupFile'
import { recordOf } from './entries'
import type { TextStore } from './keyValueStore'
import { parseSnapshot, type Snapshot, snapshotText } from './snapshot'

export const MAX_VERSIONS = 5

export type VersionReason = 'restore' | 'replaceAll' | 'diverged'

export type EarlierVersion = {
  key: string
  serial: number
  replacedAt: string
  reason: VersionReason
  examCount: number
  /** It is true once the student has closed the notice of this version. */
  isDismissed: boolean
}

export type VersionContents = Backup & { backupLog: BackupLog }

/** A version's key holds all that the list shows, so no index can disagree with the versions. */
const KEY = /^earlier_(\d+)_(\d+)_(restore|replaceAll|diverged)_(\d+)_[^_]+_\d+$/
const DISMISSED = '_dismissed'

function versionsAmong(keys: readonly string[]): EarlierVersion[] {
  const matches = keys.map((key) => KEY.exec(key)).filter((match) => match !== null)
  const versions = matches.map(([key, serial, time, reason, examCount]) => ({
    key,
    serial: Number(serial),
    replacedAt: new Date(Number(time)).toISOString(),
    reason: reason as VersionReason,
    examCount: Number(examCount),
    isDismissed: keys.includes(key + DISMISSED)
  }))
  return versions.sort((a, b) => b.serial - a.serial)
}

/** Keeps the snapshots of records that were replaced. They are only ever offered, and never written back. */
export function earlierVersions(store: TextStore) {
  let versions: EarlierVersion[] = []
  let isReadable = true
  let isWritable = true

  async function refresh() {
    const keys = await store.keys().catch(() => null)
    isReadable = keys !== null
    if (keys) versions = versionsAmong(keys)
  }

  const remove = (key: string) => store.remove([key, key + DISMISSED]).finally(refresh)

  return {
    refresh,
    remove,
    /** The latest version comes first. */
    status: () => ({ versions, canKeepVersion: isReadable && isWritable }),
    dismiss: (key: string) => store.write([[key + DISMISSED, 'true']]).finally(refresh),

    /** Resolves to the new version's key, or to null if the record is empty or is kept already. */
    async keep(snapshot: Snapshot, reason: VersionReason) {
      const { degrees } = recordOf(snapshot.entries)
      if (degrees.every(isDegreeEmpty)) return null
      isWritable = false
      const kept = versionsAmong(await store.keys())
      const name = [reason, examsOf(degrees).length, snapshot.header.id, snapshot.header.revision].join('_')
      const key = ['earlier', (kept[0]?.serial ?? 0) + 1, Date.now(), name].join('_')
      // Two diverged records are found again at each reading, until one of them can be overwritten.
      const isKept = reason === 'diverged' && kept.some((version) => version.key.endsWith(name))
      if (!isKept) await store.write([[key, snapshotText(snapshot)]]).finally(refresh)
      isWritable = true
      return isKept ? null : key
    },

    async removeOldest() {
      for (const { key } of versions.slice(MAX_VERSIONS)) await remove(key).catch(() => undefined)
    },

    /** Resolves to null if the version is gone or cut short. */
    async read(key: string): Promise<VersionContents | null> {
      const snapshot = parseSnapshot(await store.read(key).finally(refresh))
      if (!snapshot) return null
      const { degrees, degreeList, backupLog } = recordOf(snapshot.entries)
      return { createdAt: versionsAmong([key])[0]!.replacedAt, openId: degreeList.openId, degrees, backupLog }
    }
  }
}

export type EarlierVersions = ReturnType<typeof earlierVersions>
