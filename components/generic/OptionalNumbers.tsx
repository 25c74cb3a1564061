import {View} from 'react-native';
import type {Range} from '../../models/limits';
import type {Problem} from '../../models/rules';
import {Check} from './Choice';
import {type FieldName, NumberFields} from './NumberFields';

interface Props<Key extends string> {
  label: string;
  ranges: Record<Key, Range>;
  /** What ticking the box starts from. */
  initial: NoInfer<Record<Key, number>>;
  value: NoInfer<Record<Key, number>> | null;
  onChange(value: NoInfer<Record<Key, number>> | null): void;
  problems?: Problem[];
}

/** A tick box that, once ticked, shows the numbers of its option. */
export const OptionalNumbers = <Key extends FieldName>({
  label,
  initial,
  value,
  onChange,
  ...fields
}: Props<Key>) => (
  <View>
    <Check
      label={label}
      value={value !== null}
      onChange={isOn => onChange(isOn ? initial : null)}
    />
    {value && (
      <NumberFields
        {...fields}
        value={value}
        onChange={change => onChange({...value, ...change})}
      />
    )}
  </View>
);
