import { useState } from 'react'
import { searchByName } from '@/domain/exams/examSearch'

type Named = { id: string; name: string }

function endsSearch(query: string, before: readonly Named[], after: readonly Named[]) {
  const names = new Map(before.map(({ id, name }) => [id, name]))
  const arrived = after.filter(({ id, name }) => names.get(id) !== name)
  return (before.length > 0 && after.length === 0) || searchByName(arrived, query).length < arrived.length
}

/** A search ends when it would hide an exam that has just been added, renamed or brought back. */
export function useSearch(items: readonly Named[]) {
  const [query, setQuery] = useState('')
  const [seen, setSeen] = useState(items)
  if (items !== seen) {
    setSeen(items)
    if (query !== '' && endsSearch(query, seen, items)) setQuery('')
  }
  return { query, setQuery }
}
