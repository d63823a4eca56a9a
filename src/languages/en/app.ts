export const app = {
  keyboard: { next: 'Next', done: 'Done' },
  download: {
    waiting: 'Loading…',
    waitingText: 'The rest of the app is downloading. After that, it works offline.',
    failed: 'This screen did not download',
    failedText: 'Check your connection. Your saved exams are not affected.'
  },
  install: {
    title: 'Install the app first',
    text: 'Safari erases a site’s data after 7 days without a visit. To keep your exams, {{how}}. The installed app starts empty: a backup, from Profile, moves your exams into it.',
    how: { phone: 'tap Share, then “Add to Home Screen”', mac: 'choose File, then “Add to Dock”' },
    dismiss: 'Got it'
  },
  keep: {
    title: 'Protect your exams',
    text: 'Firefox may erase a site’s data when space runs short. To prevent that, tap “Protect”, and allow it when Firefox asks.',
    accept: 'Protect',
    decline: 'No, thanks'
  },
  sending: {
    action: 'Send a backup',
    question: 'Did you save or send the backup?',
    reason: 'Your phone does not tell the app. It counts as a backup only if you did.',
    yes: 'Yes',
    no: 'No'
  },
  crash: {
    title: 'Something went wrong',
    text: 'This screen could not be shown. Your saved exams are not affected.',
    retry: 'Try again'
  }
}
