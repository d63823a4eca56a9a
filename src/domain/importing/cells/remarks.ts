// A remark is never understood. These signs only make the preview ask, or leave more of the answer to the student.
import { fold } from '../../text'
import { anyOf } from './spellings'

export const TICK = /[✅☑✓✔]|\[x\]/i

export const HARMLESS_SYMBOL = /[✅☑✓✔]|🎉|🥳|🎓|💪|👍|\ud83c[\udffb-\udfff]|\[x\]/i

const asWholeWord = (words: string) => new RegExp(String.raw`\b${anyOf(words)}\b`)

const NOT_FINAL =
  asWholeWord(String.raw`provvisori[oa]? simula(?:to|zione(?:$|:|_media|_voti)) forse sper(?:o|at[oi]) vorrei devo
  manca(?:no|nti)? attes[oai] obiettiv[oi] previst[oi] rifiut\w+ bocciat\w respint\w ritirat\w rifa[rc]\w+ pending expected
  ipotesi esoner[oi] parziale midterm so[pv]rannumer\w+ fuori_media da_\w+[ae]re non_(?:superat\w|passat\w|conta|fa_media)`)
const NOT_A_NAME = asWholeWord(
  '^se scritt[oi] almeno minimo serv(?:e|ono) circa prossim[oi] aula appello ok fatto passato to_do in_corso'
)

/** A note has its role already, but may still change what the grade beside it means. */
export const qualifiesGrade = (note: string) => note !== '' && NOT_FINAL.test(fold(note))

/** What we took for a name or a heading may hold a remark. */
export const callsForCheck = (text: string) => [NOT_FINAL, NOT_A_NAME].some((words) => words.test(fold(text)))

/** A remark could mean that a grade is no pass, or does not count. */
export const putsPassInDoubt = (remark: string) =>
  callsForCheck(remark) || /\b(?:no[nt]?|media|extra)\b|[?~≈≥<>☐✗✘❌⏳⌛❓]|🚫|\[ ?\]/i.test(remark)
