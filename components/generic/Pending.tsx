import {type PropsWithChildren, useState} from 'react';
import {View} from 'react-native';
import {Kept} from './Kept';
import {Text} from './Text';
import {useWords} from './words';

/**
 * Shows an answer, or while there is none says that it is being worked out. It
 * keeps the last answer's room, so that nothing moves under the user's finger.
 */
export const Pending = ({children}: PropsWithChildren) => {
  const {t} = useWords();
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-busy={!children}
      style={!children && {minHeight: height}}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <Kept>{children}</Kept>
      {!children && (
        <Text kind="small" tone="muted">
          {t('common.pending')}
        </Text>
      )}
    </View>
  );
};
