import type { graduation as english } from '../en/graduation'

export const graduation: typeof english = {
  graduation: { title: 'Laurea' }
}
