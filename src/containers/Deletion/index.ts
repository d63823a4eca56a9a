export { DeleteAllPlannedPrompt } from './DeleteAllPlannedPrompt'
export { DeleteAllPrompt } from './DeleteAllPrompt'
export { DeleteExamPrompt } from './DeleteExamPrompt'
export { DeletePlannedPrompt } from './DeletePlannedPrompt'
