import { imports, list, scene, shows } from './steps'

export const importingScenes = {
  'import preview': scene(list, imports('bad-rows.csv'), shows('import-invalid-row')),
  'replace question': scene(list, imports('clean.csv'), 'import-replace', shows('confirm-accept')),
  'import refusal': scene(list, imports('windows-1252.csv'), shows('import-refused'))
}
