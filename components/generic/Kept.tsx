import {type PropsWithChildren, useState} from 'react';
import {View} from 'react-native';
import {layout} from '../../stylesheets/layout';

/**
 * While it has no children it keeps the last ones, hidden, because changing
 * views is quicker than building them.
 */
export const Kept = ({children}: PropsWithChildren) => {
  const [last, setLast] = useState(children);
  if (children && children !== last) {
    setLast(children);
  }
  return <View style={children ? layout.stack : layout.hidden}>{last}</View>;
};
