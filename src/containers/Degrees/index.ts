export { DegreeForm } from './DegreeForm'
export { Degrees } from './Degrees'
export { NewDegreeForm } from './NewDegreeForm'
