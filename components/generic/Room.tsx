import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {Kept} from './Kept';

interface Props {
  /** Shown while there are no children. */
  instead?: ReactNode;
  isBusy?: boolean;
}

/** Stays as high as its last children, so that nothing moves under the user's finger. */
export const Room = ({instead, isBusy, children}: PropsWithChildren<Props>) => {
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-busy={isBusy}
      style={!children && {minHeight: height}}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <Kept>{children}</Kept>
      {!children && instead}
    </View>
  );
};
