import type {TripDive} from '../../engine';
import {useDivers} from '../../state/library';
import {Check, Choice} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {Picker} from '../generic/Picker';
import {diverName} from '../plan/names';
import type {Request} from './contents';
import {DiveList} from './DiveList';

const SCOPES = ['dive', 'day'] as const;
const RANGES = ['none', 'runTimes', 'stops'] as const;
const EVERYONE = '*';

export type Choices = Pick<Request, 'diverId' | 'range' | 'hasFills'> & {
  scope: (typeof SCOPES)[number];
};

interface Props {
  day: TripDive[];
  dive?: TripDive;
  value: Choices;
  onChange(change: Partial<Choices>): void;
}

const diversOn = (tripDives: TripDive[]) => [
  ...new Set(tripDives.flatMap(each => each.results.map(plan => plan.diverId))),
];

/** Which dives, whose slates, and what goes with them. */
export const ContentsFields = ({day, dive, value, onChange}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const divesIn = {dive: dive ? [dive] : day, day};
  const diverIds = diversOn(divesIn[value.scope]);
  return (
    <>
      {dive && day.length > 1 && (
        <Choice
          label={t('fills.scope')}
          options={SCOPES.map(each => ({value: each, label: t(`pdf.${each}`)}))}
          value={value.scope}
          onChange={scope =>
            onChange({
              scope,
              diverId:
                diversOn(divesIn[scope]).find(id => id === value.diverId) ??
                null,
            })
          }
        />
      )}
      {diverIds.length > 1 && (
        <Picker
          label={t('pdf.divers')}
          options={[
            {value: EVERYONE, label: t('pdf.everyone')},
            ...diverIds.map(id => ({
              value: id,
              label: diverName(locale, divers, id),
            })),
          ]}
          value={value.diverId ?? EVERYONE}
          onChange={id => onChange({diverId: id === EVERYONE ? null : id})}
        />
      )}
      <DiveList tripDives={divesIn[value.scope]} diverId={value.diverId} />
      <Choice
        label={t('range.title')}
        options={RANGES.map(each => ({
          value: each,
          label: t(`pdf.range.${each}`),
        }))}
        value={value.range}
        onChange={range => onChange({range})}
      />
      <Check
        label={t('pdf.fills')}
        value={value.hasFills}
        onChange={hasFills => onChange({hasFills})}
      />
    </>
  );
};
