import {type PropsWithChildren, useState} from 'react';
import {View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {Text} from './Text';
import {useWords} from './words';

/**
 * Shows an answer, or while there is none says that it is being worked out. It
 * keeps the last answer's room, so that nothing moves under the user's finger,
 * and its views, hidden, because changing them is quicker than building them.
 */
export const Pending = ({children}: PropsWithChildren) => {
  const {t} = useWords();
  const [height, setHeight] = useState(0);
  const [last, setLast] = useState(children);
  if (children && children !== last) {
    setLast(children);
  }
  return (
    <View
      aria-busy={!children}
      style={!children && {minHeight: height}}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View style={children ? layout.stack : layout.hidden}>{last}</View>
      {!children && (
        <Text kind="small" tone="muted">
          {t('common.pending')}
        </Text>
      )}
    </View>
  );
};
