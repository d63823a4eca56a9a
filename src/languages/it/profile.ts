export const profile = {
  profile: {
    intro: 'Tutti i campi sono facoltativi.',
    you: 'I tuoi dati',
    studies: 'I tuoi studi',
    field: {
      firstName: 'Nome',
      surname: 'Cognome',
      gender: 'Genere',
      studentId: 'Matricola',
      university: 'Università',
      faculty: 'Facoltà',
      enrolmentYear: 'Anno di immatricolazione',
      degreeType: 'Tipo di laurea',
      requiredCredits: 'CFU richiesti'
    },
    gender: { female: 'Donna', male: 'Uomo', other: 'Altro', undisclosed: 'Preferisco non dirlo' },
    degreeType: {
      bachelor: 'Triennale',
      master: 'Magistrale',
      singleCycle: 'Magistrale a ciclo unico',
      other: 'Altro'
    },
    errors: {
      enrolmentYear: 'Inserisci un anno dal {{min}} al {{max}}.'
    },
    saved: 'Profilo salvato',
    unsaved: 'Da salvare: {{fields}}'
  }
}
