export {type DivedResult, followDived} from './follow';
export {simplified} from './simplify';
export {mixesBreathed} from './steps';
export {type Typed, typedProfile} from './typed';
