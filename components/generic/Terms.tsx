import {Pair} from './Figures';
import {Fold} from './Fold';
import {useLocale} from './locale';

const Definitions = () => {
  const {t} = useLocale();
  return Object.values(t('terms.list', {returnObjects: true})).map(
    ({term, text}) => <Pair key={term} label={term} value={text} />,
  );
};

/** What the abbreviations on a screen stand for. */
export const Terms = () => {
  const {t} = useLocale();
  return (
    <Fold title={t('terms.title')}>
      <Definitions />
    </Fold>
  );
};
