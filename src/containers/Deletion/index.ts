export { DeleteAllPrompt } from './DeleteAllPrompt'
export { DeleteExamPrompt } from './DeleteExamPrompt'
