export {passedLimit} from './limit';
export {type NoStopRow, noStopDive, noStopTable} from './table';
