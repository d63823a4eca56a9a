import type { files as english } from '../en/files'

export const files: typeof english = {
  export: {
    nothing: 'Non ci sono ancora esami da esportare.',
    failed: 'Non è stato possibile esportare il file. Riprova.'
  }
}
