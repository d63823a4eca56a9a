// The words by which a line of loose text is known for what it is. All are matched without capitals or accents.

const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|').replace(/_/g, ' ')})`

const wholly = (words: string) => new RegExp(`^${anyOf(words)}$`)

/** No name ends with one of these, and few start with one. */
export const CONNECTIVE = wholly(`
  a ad al all' alla alle allo ai agli con d' da dal dall' dalla dei degli del dell' della delle dello di e ed il in
  l' la le lo gli nei nel nell' nella nelle per su sui sul sull' sulla tra fra and for of on the to with`)

/** A number after one of these is a grade, whatever it is. */
export const GRADE_LABEL = wholly('voto votazione esito grade score preso')

const FIELD_LABELS = `
  voto votazione valutazione esito risultato giudizio stato grade mark score result status finale
  cfu ects crediti credito credits credit peso data date lode trentesimi
  sostenut[oa] verbalizzat[oa] registrat[oa] conseguit[oa] superamento verbalizzazione registrazione ho preso`

/** These say what a value is, so they start no exam. */
export const FIELD_LABEL = wholly(FIELD_LABELS)

/** These stand between a name and its values. */
export const FILLER = wholly('ho preso sostenut[oa] verbalizzat[oa] conseguit[oa]')

/** These say that an exam is done, but not with what result. */
export const DONE = wholly('ok fatt[oa] passat[oa] done')

export const TITLE_WORD = wholly(`${FIELD_LABELS}
  esam[ei] insegnament[oi] materia attivita'? didattic[ah]e? formativ[ae] corso denominazione descrizione nome
  codice cod n ssd s settore scientifico disciplinare anno aa accademico semestre periodo tipo tipologia taf ambito
  docente note ore freq frequenza verbale numero
  exams? courses? subject learning activit(?:y|ies) name title code sector year semester type teacher scale hours`)

export const CREDITS_TITLE = /\b(?:cfu|ects|crediti|credits)\b/

export const YEAR_TITLE = /\b(?:anno|year|sem|semestre|semester)\b/

/** A label whose text is never an exam's name, and which may stand above it. */
export const TEACHER = anyOf('docent[ei] titolare professor(?:essa|e)? teacher lecturer')

const ORDINAL = anyOf(
  String.raw`\d[°o]? i{1,3} iv vi? prim[oa] second[oa] terz[oa] quarto quinto sesto first second third \d(?:st|nd|rd|th)`
)

/** Words that say something about an exam, and name none. */
export const ASIDE_WORDS = new RegExp(
  `^[^a-z\\d]*(?:${anyOf(`
    ${ORDINAL}°?_(?:anno|semestre|year|semester)(?:_di_corso)? (?:anno|semestre|year|semester)(?:_di_corso)?:?_${ORDINAL}
    obbligatori[oa]? opzional[ei] a_scelta(?:_dello_studente)? base caratterizzant[ei] affin[ei](?:.{1,3}integrativ[ae])?
    scritto orale annuale dettagli details mandatory elective`)}[^a-z\\d]*){1,3}$`
)

const HEADING_WORD = anyOf(`
  il la i le gli mio mia miei mie tutti di dei degli da e con elenco lista esami voti libretto carriera piano studi
  fatti dati superati sostenuti sostenere fare dare mancanti sessione accademico anno estiva invernale autunnale
  laurea triennale magistrale universitario home profilo statistiche my exams grades passed of records? transcript career`)

export const HEADING = new RegExp(`^[^a-z\\d]*(?:${HEADING_WORD}(?:[^a-z\\d]+|$)){1,8}$`)

/** Grades under such a heading are refused ones, or only hoped for. */
export const UNSURE_HEADING = new RegExp(
  `^[^a-z\\d]*(?:${HEADING_WORD} ){0,3}${anyOf(`
    rifiutati bocciati non_(?:superati|passati) previsti previsioni simulazion[ei] obiettivi prossimi(?:_esami)? mancanti
    da_(?:fare|rifare|dare|sostenere|superare) in_corso to_do expected(?:_grades)? goals`)}[^a-z\\d]*$`
)

/** What certificates say around their exams: who, where, under which law, and what the marks mean. */
export const PROSE = new RegExp(
  [
    `^[^a-z]*${anyOf(`
      universita university politecnico alma_mater ateneo dipartimento department facolta segreteria ufficio
      autocertificazione legenda? studente studentessa student cognome firma via viale piazza tel fax nb n\\.b`)}\\b`,
    `\\b${anyOf(`
      sottoscritt[oa] dichiar(?:a|o|ante|azione) certifica attesta certif(?:y|ies|ied) declares? hereby
      nat[oa]_(?:a|il) born of_birth family_name di_nascita residente iscritt[oa] immatricolat[oa] enrolled
      matricola corso_di_(?:laurea|studio?) degree_programme ai_sensi d\\.p\\.r art\\.
      minim[oa] minimum maximum sufficienza corrispond(?:e|ono) equival(?:e|gono)
      concorr(?:e|ono) (?:ha|aver|avere|sono|essere)_(?:superat|sostenut|conseguit|espress|acquisit)[oaie]
      la_media voto_di_laurea iscrizione con_esami grading distribuzione_dei_voti`)}(?![a-z])`
  ].join('|')
)

/** A mean is no grade, even where it is whole and has a date. */
export const MEAN =
  /\b(?:media (?:ponderata|pesata|aritmetica|dei voti|voti|esami)|(?:weighted|arithmetic) (?:mean|average))\b|\d di media\b/

/** Results that are also words of names, as in `Controllo ottimo`, `Analisi sup.` and `Prova di idoneità`. */
export const ALSO_IN_NAMES = wholly(`
  ottim[oa] buon[oa] distint[oa] discret[oa] sufficiente idoneita'? id sup ric ass ins rit resp appr pass fail ott
  previst[oa] venti trenta`)

/** Right after a name, these belong to it: `Matematica discreta`. */
export const ENDS_NAMES = wholly('ottima buona distinta discreta')

/** A pass that may stand beside a grade. The other words for a pass say that there is none. */
export const STATUS = wholly('superat[oa] sup pass passed riconosciut[oa] convalidat[oa] ric recogni[sz]ed')
