import { anyOf } from '../../cells/spellings'

const wholly = (words: string) => new RegExp(`^${anyOf(words)}$`)

/** No name ends with one of these, and few start with one. */
export const CONNECTIVE = wholly(`
  a ad al all' alla alle allo ai agli con d' da dal dall' dalla dei degli del dell' della delle dello di e ed il in
  l' la le lo gli nei nel nell' nella nelle per su sui sul sull' sulla tra fra and for of on the to with`)

/** A number after one of these is a grade, whatever it is. */
export const GRADE_LABEL = wholly('voto voto_finale voti votazione esito grade score preso')

const VERBS = 'ho preso sostenut[oa] verbalizzat[oa] registrat[oa] conseguit[oa]'

const FIELD_LABELS = `${VERBS}
  voto voto_finale votazione valutazione esito risultato giudizio stato grade mark score result status finale
  cfu ects crediti credito credits credit peso data date lode trentesimi superamento verbalizzazione registrazione`

/** These say what a value is, so they start no exam. */
export const FIELD_LABEL = wholly(FIELD_LABELS)

/** These stand between a name and its values. */
export const FILLER = wholly(`${VERBS} con da del di e in`)

export const TITLE_WORD = wholly(`${FIELD_LABELS}
  esam[ei] insegnament[oi] materia attivita'? didattic[ah]e? formativ[ae] corso denominazione descrizione nome
  codice cod n ssd s settore scientifico disciplinare anno aa accademico semestre periodo tipo tipologia taf ambito
  note ore freq frequenza verbale numero ric prove appelli
  exams? courses? subject learning activit(?:y|ies) name title code sector year semester type scale hours`)

/** A card may name the kind of an exam with these words. */
export const EXAM_KIND = wholly(`
  obbligatori[oa]? opzional[ei] a_scelta(?:_dello_studente)? base caratterizzant[ei] affin[ei](?:.{1,3}integrativ[ae])?
  scritto orale annuale dettagli details mandatory elective`)

const HEADING_WORD = anyOf(`
  il la i le gli mio mia miei mie tutti di del dei degli da e con elenco lista esami voti libretto carriera piano studi
  fatti dati superati sostenuti sostenere fare dare mancanti sessione accademico anno estiva invernale autunnale
  laurea triennale magistrale universitario home profilo statistiche my exams grades passed of records? transcript career`)

export const HEADING = new RegExp(`^[^a-z\\d]*(?:${HEADING_WORD}(?:[^a-z\\d]+|$)){1,8}$`)

/** Certificates say these around their exams: who, where, under which law, and what the marks mean. */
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

/** These results are also words of names, as in `Controllo ottimo`, `Analisi sup.` and `Prova di idoneità`. */
export const ALSO_IN_NAMES = wholly(`
  ottim[oa] buon[oa] distint[oa] discret[oa] sufficiente idoneita'? id sup ric ass ins rit resp app appr pass fail ott
  previst[oa] venti trenta`)

/** These may stand beside a grade. The other words for a pass say that there is none. */
export const STATUS = wholly('superat[oa] sup pass passed riconosciut[oa] convalidat[oa] ric recogni[sz]ed')
