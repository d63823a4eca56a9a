import { useState } from 'react'
import { searchByName } from '@/domain/exams/examMatching'
import { newestFirst } from '@/domain/exams/examOrder'
import type { ExamLists } from '@/domain/graduation/plan'
import { soonestFirst } from '@/domain/graduation/sittings'

type Named = { id: string; name: string }

function endsSearch(query: string, before: readonly Named[], after: readonly Named[]) {
  if (before === after) return false
  const names = new Map(before.map(({ id, name }) => [id, name]))
  const arrived = after.filter(({ id, name }) => names.get(id) !== name)
  return (before.length > 0 && after.length === 0) || searchByName(arrived, query).length < arrived.length
}

/** The rows of both segments. A search ends when it would hide an exam that has just been added, renamed or brought back. */
export function useSearch(exams: ExamLists['exams'], planned: ExamLists['planned']) {
  const [query, setQuery] = useState('')
  const [seen, setSeen] = useState({ exams, planned })
  if (exams !== seen.exams || planned !== seen.planned) {
    setSeen({ exams, planned })
    if (query !== '' && (endsSearch(query, seen.exams, exams) || endsSearch(query, seen.planned, planned)))
      setQuery('')
  }
  const matches = {
    passed: searchByName(newestFirst(exams), query),
    toTake: searchByName(soonestFirst(planned), query)
  }
  return { matches, query, setQuery }
}
