export const degrees = {
  degrees: {
    title: 'Your degrees',
    link: 'Degrees and final mark',
    finishedName: '{{name}} (finished)',
    only: 'It concerns this degree alone: {{name}}.',
    unnamed: 'Degree {{number}}',
    switch: 'Open degree: {{name}}. Switch',
    open: 'Open',
    edit: 'Finish or delete {{name}}',
    start: 'Start a new degree',
    startAbout: 'For a master’s, say. This one stays as it is.',
    startText:
      'It starts with your name, no exams, the standard rules and no goal. What you have now stays as it is, and you can switch between them on Home.',
    startAction: 'Start',
    started: 'New degree started',
    full: 'You have {{max}} degrees, the most there can be. Delete one to start another.',
    graduated: 'I have graduated',
    graduatedAbout: 'You have all your credits. Enter your final mark.',
    graduatedWith: 'You graduated with',
    startNext: 'Start your next degree',
    formTitle: 'Degree',
    finishText: 'Once a degree is finished, Home shows its real mark, and no forecast, sitting or deadline.',
    mark: 'Final mark',
    date: 'Day of graduation',
    finish: 'Mark as finished',
    finished: 'Degree finished',
    finishedWith: 'Finished with {{mark}}',
    unfinish: 'It is not finished yet',
    unfinished: 'The degree is going on again',
    errors: {
      type: 'Choose the type of the new degree.',
      mark: 'Enter a whole mark from {{min}} to {{max}}. Lode goes only with {{max}}.'
    },
    delete: 'Delete this degree',
    deleteTitle: 'Delete {{name}}?',
    deleteText: 'All of this goes, and it cannot be undone. Your other degrees stay.',
    deleted: 'Degree deleted',
    goneElsewhere: 'The degree that was open here has been removed in another tab.',
    deadlines_one: '{{count}} deadline',
    deadlines_other: '{{count}} deadlines'
  }
}
