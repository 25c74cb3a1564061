export {blend, type Blend, type Contents, type Order, toppedUp} from './blend';
export {type DiveFills, type Fill, fillList, isStillFull} from './fill-list';
export {pureGasTotals} from './totals';
