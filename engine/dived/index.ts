export {
  plannedReport,
  type Report,
  reportedEntry,
  withTeamAlong,
} from './entries';
export {type DivedResult, followDived} from './follow';
export {simplified} from './simplify';
export {mixesBreathed} from './steps';
