import {Pair} from './Figures';
import {Fold} from './Fold';
import {useWords} from './words';

const Definitions = () =>
  Object.values(useWords().t('terms.list', {returnObjects: true})).map(
    ({term, text}) => <Pair key={term} label={term} value={text} />,
  );

/** What the abbreviations on a screen stand for. */
export const Terms = () => (
  <Fold title={useWords().t('terms.title')}>
    <Definitions />
  </Fold>
);
