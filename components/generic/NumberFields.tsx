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

/** Some numbers of one record, side by side. */
export const NumberFields = <Key extends FieldName>({
  ranges,
  value,
  onChange,
  problems = [],
}: Props<Key>) => {
  const locale = useLocale();
  const labelOf = (name: FieldName) => locale.t(`fields.${name}`);
  const errorOf = errorsOf(locale, problems);
  return (
    <Fields>
      {(Object.keys(ranges) as Key[]).map(key => (
        <NumberField
          key={key}
          label={labelOf(key)}
          range={ranges[key]}
          value={value[key]}
          error={errorOf(key)}
          onChange={number => onChange({[key]: number} as Record<Key, number>)}
        />
      ))}
    </Fields>
  );
};
