import type {Range} from '../../models/limits';
import type {Problem} from '../../models/rules';
import type {Translation} from '../../translation/resources/en';
import {Fields} from './Field';
import {useLocale} from './locale';
import {NumberField} from './NumberField';
import {errorsOf} from './problems';

export type FieldName = keyof Translation['fields'];

interface Props<Key extends string> {
  /** The record's keys to edit, in order. Each is labelled by `fields.<key>`. */
  ranges: Record<Key, Range>;
  value: NoInfer<Record<Key, number>>;
  onChange(change: NoInfer<Partial<Record<Key, number>>>): void;
  problems?: Problem[];
}

interface KeyProps<Key extends string> extends Pick<Props<Key>, 'onChange'> {
  name: Key;
  range: Range;
  value: number;
  error?: string;
}

/** A component of its own, so that an edit skips the fields beside it. */
const KeyField = <Key extends FieldName>({
  name,
  range,
  value,
  error,
  onChange,
}: KeyProps<Key>) => {
  const {t} = useLocale();
  const field: FieldName = name;
  return (
    <NumberField
      label={t(`fields.${field}`)}
      range={range}
      value={value}
      error={error}
      onChange={number => onChange({[name]: number} as Record<Key, number>)}
    />
  );
};

/** Some numbers of one record, side by side. */
export const NumberFields = <Key extends FieldName>({
  ranges,
  value,
  onChange,
  problems = [],
}: Props<Key>) => {
  const locale = useLocale();
  const errorOf = errorsOf(locale, problems);
  return (
    <Fields>
      {(Object.keys(ranges) as Key[]).map(key => (
        <KeyField
          key={key}
          name={key}
          range={ranges[key]}
          value={value[key]}
          error={errorOf(key)}
          onChange={onChange}
        />
      ))}
    </Fields>
  );
};
