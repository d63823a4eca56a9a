export { DeleteAllPlannedPrompt, DeleteAllPrompt } from './DeleteAllPrompt'
export { DeleteExamPrompt, DeletePlannedPrompt } from './DeleteExamPrompt'
