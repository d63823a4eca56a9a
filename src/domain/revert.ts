type Identified = { id: string }

export type ListChange<Item> = { before: readonly Item[]; after: readonly Item[] }

const byId = <Item extends Identified>(items: readonly Item[]) =>
  new Map(items.map((item) => [item.id, item]))

/** Undoes one change to a list, and keeps what has happened to it since. Items with equal `twinKey`s are the same exam. */
export function revert<Item extends Identified>(
  current: readonly Item[],
  change: ListChange<Item>,
  twinKey: (item: Item) => string
): readonly Item[] {
  if (change.before === change.after) return current
  if (current === change.after) return change.before
  const [before, after, present] = [byId(change.before), byId(change.after), byId(current)]

  const kept = current.flatMap((item) => {
    const [was, became] = [before.get(item.id), after.get(item.id)]
    if (!became || was === became) return [item]
    if (!was) return []
    return [JSON.stringify(item) === JSON.stringify(became) ? was : item]
  })

  // What has been typed or imported again meanwhile must not come back as a double.
  const newcomers = current.filter(({ id }) => !after.has(id) && !before.has(id))
  const twins = new Map<string, number>()
  for (const key of newcomers.map(twinKey)) twins.set(key, (twins.get(key) ?? 0) + 1)

  const reverted: Item[] = []
  let next = 0
  change.before.forEach((item, place) => {
    if (after.has(item.id) || present.has(item.id)) return
    const key = twinKey(item)
    if (twins.get(key)) return void twins.set(key, twins.get(key)! - 1)
    while (reverted.length < place && next < kept.length) reverted.push(kept[next++]!)
    reverted.push(item)
  })
  return reverted.concat(kept.slice(next))
}
