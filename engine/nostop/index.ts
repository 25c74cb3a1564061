export {passedLimit} from './limit';
export {
  noStopDepths,
  type NoStopRow,
  noStopRow,
  noStopDive,
  noStopTable,
} from './table';
