import { useState } from 'react'
import type { Exam } from '@/domain/exams/exam'
import { searchByName } from '@/domain/exams/examMatching'
import { newestFirst } from '@/domain/exams/examOrder'

function hidesNewExam(query: string, before: readonly Exam[], after: readonly Exam[]) {
  const names = new Map(before.map(({ id, name }) => [id, name]))
  const arrived = after.filter(({ id, name }) => names.get(id) !== name)
  return searchByName(arrived, query).length < arrived.length
}

/** The rows to list. A search ends when it would hide an exam that has just been added, renamed or brought back. */
export function useSearch(exams: readonly Exam[]) {
  const [query, setQuery] = useState('')
  const [seen, setSeen] = useState(exams)
  if (exams !== seen) {
    setSeen(exams)
    if (query !== '' && (exams.length === 0 || hidesNewExam(query, seen, exams))) setQuery('')
  }
  return { rows: searchByName(newestFirst(exams), query), query, setQuery }
}
