import { paste } from '../importing'
import { aPlannedExam, sampleFile } from '../samples'
import { imports, list, scene, shows } from './steps'

const pastes = (text) => (student) => paste(student, text)
const tapsFirst = (testId) => (student) => student.id(testId).first().click()
const scrollsTo = (testId) => (student) => student.id(testId).first().scrollIntoViewIfNeeded()

const AGAINST_RECORD = [
  'Esame;Data;CFU;Voto;Anno;Tipo',
  'Diritto privato;01/10/2025;12;27;1;obbligatorio',
  'Inglese B2;20/06/2025;3;Riconosciuto;2;altro',
  'Sistemi operativi;;9;;2;obbligatorio'
].join('\n')

const DOUBTFUL = [
  'Esame;Data;CFU;Voto',
  'Diritto privato;01/09/2025;12;27',
  'Lingua inglese;12/02/2024;9;Idoneo',
  'Economia politica;01/09/2025;6;24'
].join('\n')

const CERTIFICATE = [
  'BOTANICA 12/02/2024 28/30 6',
  'ZOOLOGIA (*) 03/07/2024 24/30 9',
  'ECOLOGIA 6 CFU',
  'Media ponderata 27,50'
].join('\n')

const NOTE = [
  'Analisi 28 9 cfu',
  'Linguistica 6 cfu 25 (prof severo)',
  "Anatomia (12 cfu) 27 gen '25",
  'Idraulica - 9 CFU - scritto 22'
].join('\n')

const planning = { ...list, plan: { planned: [aPlannedExam({ name: 'Economia' })] } }

export const importingScenes = {
  'paste a list': scene(list, 'exams-menu', 'menu-paste', 'paste-continue', shows('error-paste')),
  'import preview': scene(list, imports('bad-rows.csv'), shows('import-invalid-row')),
  'import against the record': scene(list, pastes(AGAINST_RECORD), scrollsTo('decide-update')),
  'import with doubts': scene(planning, pastes(DOUBTFUL), 'import-unanswered', shows('import-for-all')),
  'import of a certificate': scene(
    list,
    pastes(CERTIFICATE),
    'answer-inAverage',
    shows('import-printed-warning')
  ),
  'import with rows to check': scene(
    list,
    pastes(NOTE),
    'import-fill-in',
    'import-unanswered',
    shows('import-confirm-all')
  ),
  'import with an unknown result and column': scene(
    list,
    pastes('Esame;CFU;Voto;Extra\nReti;6;28;no\nCoro;3;30;sì\nInglese;3;RC;no'),
    shows('answer-riconosciuto')
  ),
  'import with no hope': scene(
    list,
    pastes(`Esame;Voto;CFU${'\nReti;35;6'.repeat(4)}`),
    shows('import-refused')
  ),
  'import with waiting rows': scene(
    list,
    imports('lists/status-beside-grade.csv'),
    scrollsTo('import-waiting-row')
  ),
  'import editor of a row not passed': scene(
    list,
    pastes('Esame;Voto;CFU\nReti;;6'),
    tapsFirst('import-not-passed-row'),
    shows('import-passed')
  ),
  'replace question about the plan': scene(
    planning,
    pastes(DOUBTFUL),
    'import-replace',
    shows('close-working')
  ),
  'import question': scene(list, imports('month-first.csv'), shows('import-question')),
  'import with missing columns': scene(
    list,
    imports('lists/no-credits.csv'),
    'import-fill-change',
    shows('field-date')
  ),
  'import columns': scene(
    list,
    pastes(sampleFile('lists/delphi.txt')),
    'import-columns',
    'import-skipped',
    shows('import-skipped-lines')
  ),
  'import column meaning': scene(
    list,
    imports('clean.csv'),
    'import-columns',
    'import-column-0',
    shows('meaning-name')
  ),
  'import row editor': scene(
    list,
    imports('bad-rows.csv'),
    tapsFirst('import-invalid-row'),
    shows('error-grade')
  ),
  'replace question': scene(list, imports('bad-rows.csv'), 'import-replace', shows('confirm-accept')),
  'import refusal': scene(list, imports('windows-1252.csv'), shows('import-refused'))
}
