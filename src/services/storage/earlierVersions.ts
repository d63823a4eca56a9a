import type { BackupLog } from '@/domain/backups/backupLog'
import { examsOf, isDegreeEmpty } from '@/domain/degrees/degree'
import type { Backup } from './backupFile'
import { recordOf } from './entries'
import type { TextStore } from './keyValueStore'
import { parseSnapshot, type Snapshot, snapshotText } from './snapshot'

export const MAX_VERSIONS = 5

export type VersionReason = 'restore' | 'replaceAll' | 'diverged'

export type EarlierVersion = ReturnType<typeof versionsAmong>[number]

/** An earlier version is restored as a backup is. It is no file, so it brings the `backupLog` that it had. */
export type Restorable = Backup & { versionKey?: string; backupLog?: BackupLog }

/** A version's key holds all that the list shows, so no index can disagree with the versions. */
const KEY = /^earlier_(\d+)_(\d+)_(restore|replaceAll|diverged)_(\d+)$/
const DISMISSED = '_dismissed'

function versionsAmong(keys: readonly string[]) {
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

  /** Resolves to null if the version is gone or cut short. */
  async function read(versionKey: string): Promise<Restorable | null> {
    const snapshot = parseSnapshot(await store.read(versionKey).finally(refresh))
    const version = versions.find(({ key }) => key === versionKey)
    if (!snapshot || !version) return null
    const { degrees, degreeList, backupLog } = recordOf(snapshot.entries)
    return { createdAt: version.replacedAt, openId: degreeList.openId, degrees, backupLog, versionKey }
  }

  return {
    refresh,
    remove,
    read,
    status: () => ({ versions, canKeepVersion: isReadable && isWritable }),
    dismiss: (key: string) => store.write([[key + DISMISSED, 'true']]).finally(refresh),

    /** Resolves to the new version's key, or to null if the record is empty or the latest version holds it. */
    async keep(snapshot: Snapshot, reason: VersionReason) {
      const { degrees } = recordOf(snapshot.entries)
      if (degrees.every(isDegreeEmpty)) return null
      isWritable = false
      const [latest] = versionsAmong(await store.keys())
      // A second copy of the same record would push an older version out each time that a restore is undone.
      const kept = latest && (await read(latest.key).catch(() => null))
      const isKept = JSON.stringify(kept?.degrees) === JSON.stringify(degrees)
      const serial = (latest?.serial ?? 0) + 1
      const key = `earlier_${serial}_${Date.now()}_${reason}_${examsOf(degrees).length}`
      if (!isKept) await store.write([[key, snapshotText(snapshot)]]).finally(refresh)
      isWritable = true
      return isKept ? null : key
    },

    /** The version that has just been restored is spared, because an Undo would otherwise leave it nowhere. */
    async removeOldest(restoredKey?: string) {
      const others = versions.filter(({ key }) => key !== restoredKey)
      const room = others.length < versions.length ? MAX_VERSIONS - 1 : MAX_VERSIONS
      for (const { key } of others.slice(room)) await remove(key).catch(() => undefined)
    }
  }
}

export type EarlierVersions = ReturnType<typeof earlierVersions>
