export {passedLimit} from './limit';
export {type NoStopRow, noStopDive, noStopRow, noStopTable} from './table';
