import type { app as english } from '../en/app'

export const app: typeof english = {
  keyboard: { next: 'Avanti', done: 'Fine' },
  crash: {
    title: 'Qualcosa è andato storto',
    text: 'Impossibile mostrare questa schermata. Gli esami salvati non sono stati toccati.',
    retry: 'Riprova'
  }
}
