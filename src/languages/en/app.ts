export const app = {
  keyboard: { next: 'Next', done: 'Done' },
  crash: {
    title: 'Something went wrong',
    text: 'This screen could not be shown. Your saved exams are not affected.',
    retry: 'Try again'
  }
}
