import {useState} from 'react';
import {View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Flag, type Message} from '../generic/Note';
import {Notes} from './Notes';

const MAX_IN_FULL = 2;

/** Many are cut down to their titles, so that they do not bury the dangers and the gauges. */
export const Cautions = ({messages}: {messages: Message[]}) => {
  const {t} = useLocale();
  const [isOpen, setOpen] = useState(false);
  if (isOpen || messages.length <= MAX_IN_FULL) {
    return <Notes messages={messages} />;
  }
  return (
    <View>
      <View style={layout.tightStack}>
        {messages.map(({kind, title}) => (
          <Flag key={title} kind={kind} title={title} />
        ))}
      </View>
      <LinkButton
        icon="down"
        label={t('plan.cautionsInFull')}
        onPress={() => setOpen(true)}
      />
    </View>
  );
};
