import {type PropsWithChildren, useState} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {layout} from '../../stylesheets/layout';

interface Props {
  /** The children only stand in for something that will return. */
  isWaiting: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Keeps its last height while it waits, so that a form does not jump. */
export const KeepHeight = ({
  isWaiting,
  style,
  children,
}: PropsWithChildren<Props>) => {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={[layout.stack, style, isWaiting && {minHeight: height}]}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
};
