import { useEffect, useState } from 'react'
import { afterPaint } from '@/services/scheduling'

/** Returns false until the caller's first render is on screen, for work that the start need not wait for. */
export function useHasPainted() {
  const [painted, setPainted] = useState(false)
  useEffect(() => afterPaint(() => setPainted(true)), [])
  return painted
}
