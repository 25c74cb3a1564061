import {Pair} from './Figures';
import {Fold} from './Fold';
import {useWords} from './words';

const Definitions = () => {
  const {t} = useWords();
  return Object.values(t('terms.list', {returnObjects: true})).map(
    ({term, text}) => <Pair key={term} label={term} value={text} />,
  );
};

/** What the abbreviations on a screen stand for. */
export const Terms = () => {
  const {t} = useWords();
  return (
    <Fold title={t('terms.title')}>
      <Definitions />
    </Fold>
  );
};
