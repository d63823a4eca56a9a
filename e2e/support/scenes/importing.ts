import { paste } from '../importing'
import { sampleFile } from '../samples'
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

export const importingScenes = {
  'paste a list': scene(list, 'exams-menu', 'menu-paste', 'paste-continue', shows('error-paste')),
  'import preview': scene(list, imports('bad-rows.csv'), shows('import-invalid-row')),
  'import against the record': scene(list, pastes(AGAINST_RECORD), scrollsTo('decide-update')),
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
    'import-fill-in',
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
