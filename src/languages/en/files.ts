export const files = {
  export: {
    nothing: 'There are no exams to export yet.',
    failed: 'The file could not be exported. Try again.'
  }
}
