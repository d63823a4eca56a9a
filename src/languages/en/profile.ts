export const profile = {
  profile: {
    intro: 'Every field is optional.',
    you: 'About you',
    studies: 'Your studies',
    field: {
      firstName: 'First name',
      surname: 'Surname',
      gender: 'Gender',
      studentId: 'Student ID',
      university: 'University',
      faculty: 'Faculty',
      enrolmentYear: 'Enrolment year',
      degreeType: 'Degree type',
      requiredCredits: 'Required credits'
    },
    gender: { female: 'Female', male: 'Male', other: 'Other', undisclosed: 'Prefer not to say' },
    degreeType: {
      bachelor: "Bachelor's",
      master: "Master's",
      singleCycle: "Single-cycle Master's",
      other: 'Other'
    },
    errors: {
      enrolmentYear: 'Enter a year from {{min}} to {{max}}.'
    },
    saved: 'Profile saved',
    unsaved: 'Not saved yet: {{fields}}'
  }
}
