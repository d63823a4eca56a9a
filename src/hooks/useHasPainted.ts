import { useEffect, useState } from 'react'

/** False until the caller's first draw is on screen, for work that the start need not wait for. */
export function useHasPainted() {
  const [painted, setPainted] = useState(false)
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => setPainted(true)))
    return () => cancelAnimationFrame(frame)
  }, [])
  return painted
}
