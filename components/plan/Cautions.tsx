import {Fold} from '../generic/Fold';
import {useLocale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {Notes} from './Notes';

const MAX_UNFOLDED = 2;

/** Many are cut down to their titles, so that they do not bury the dangers and the gauges. */
export const Cautions = ({messages}: {messages: Message[]}) => {
  const {t} = useLocale();
  const notes = <Notes messages={messages} />;
  return messages.length > MAX_UNFOLDED ? (
    <Fold
      title={t('plan.cautions', {count: messages.length})}
      tone="caution"
      summary={messages.map(({title}) => title).join('\n')}>
      {notes}
    </Fold>
  ) : (
    notes
  );
};
