import { runExpo } from './lib/expoCli'

runExpo(process.argv.slice(2))
