export {type PassedLimit, passedLimit} from './limit';
export {noStopDepths, type NoStopRow, noStopRow, noStopDive} from './table';
export {type Explanation, explanationsOf} from './explanations';
