import { useRecord } from '@/store/record'
import { DamageNotice } from './DamageNotice'
import { UnreadableNotice } from './UnreadableNotice'

/** Says what went wrong with stored data, if anything did. */
export function StorageNotices() {
  const { unreadable, damaged } = useRecord((state) => state.storageStatus)
  return (
    <>
      {unreadable.length > 0 && <UnreadableNotice parts={unreadable} />}
      {damaged.map((part) => (
        <DamageNotice key={part} part={part} />
      ))}
    </>
  )
}
