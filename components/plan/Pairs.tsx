import {View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {type LabelledText, Pair} from '../generic/Figures';

export const Pairs = ({pairs}: {pairs: LabelledText[]}) => (
  <View style={layout.pairs}>
    {pairs.map(([label, value]) => (
      <Pair key={label} label={label} value={value} />
    ))}
  </View>
);
