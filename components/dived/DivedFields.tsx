import {View} from 'react-native';
import {roundUp} from '../../format/rounding';
import {DAY_MIN} from '../../models/clock';
import {totalBottomMin} from '../../models/levels';
import {LIMITS, RANGES} from '../../models/limits';
import {layout} from '../../stylesheets/layout';
import {TextButton} from '../generic/Button';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {TimeField} from '../generic/TimeField';
import {StartFields} from '../trips/StartFields';
import {type DivedForm, endsTooSoon, RUN_TIME} from './form';

interface Props {
  form: DivedForm;
  /** What the levels need, shown until the user types another. */
  neededMin?: number;
  onChange(change: Partial<DivedForm>): void;
}

const LevelFields = ({form: {levels}, onChange}: Props) => {
  const {t} = useLocale();
  const isOnly = levels.length === 1;
  const change = (index: number, patch: Partial<DivedForm['levels'][0]>) =>
    onChange({
      levels: levels.map((each, i) =>
        i === index ? {...each, ...patch} : each,
      ),
    });
  const last = levels[levels.length - 1];
  return (
    <>
      {levels.map(({depthM, timeMin}, index) => (
        <Fields key={index}>
          <NumberField
            label={
              isOnly
                ? t('dive.maxDepth')
                : t('dive.levelDepth', {number: index + 1})
            }
            range={RANGES.depthM}
            value={depthM}
            onChange={value => change(index, {depthM: value})}
          />
          <NumberField
            label={
              isOnly
                ? t('dive.bottomTime')
                : t('dive.levelTime', {number: index + 1})
            }
            range={RANGES.bottomTimeMin}
            value={timeMin}
            onChange={value => change(index, {timeMin: value})}
          />
        </Fields>
      ))}
      <View style={[layout.wrap, layout.spread, layout.snug]}>
        {levels.length < LIMITS.levels && (
          <TextButton
            label={t('dive.addLevel')}
            onPress={() =>
              onChange({levels: [...levels, {...last, timeMin: 10}]})
            }
          />
        )}
        {!isOnly && (
          <TextButton
            label={t('dive.removeLevel', {number: levels.length})}
            onPress={() => onChange({levels: levels.slice(0, -1)})}
          />
        )}
      </View>
    </>
  );
};

const EndFields = ({form, neededMin, onChange}: Props) => {
  const {t, f} = useLocale();
  const {end} = form;
  const levelsMin = totalBottomMin(form) || 0;
  // A field that only mirrors another must not repeat that one's error.
  const runTimeMin = roundUp(neededMin ?? levelsMin) || RUN_TIME.min;
  const clockMin = ((form.timeOfDayMin || 0) + runTimeMin) % DAY_MIN;
  const errorOn = (kind: 'runTime' | 'clock') =>
    end?.kind === kind && endsTooSoon(form)
      ? t('dived.endsTooSoon', {time: f.time(levelsMin)})
      : undefined;
  return (
    <Fields>
      <NumberField
        label={t('plan.runTime')}
        hint={end ? undefined : t('dived.withAllStops')}
        error={errorOn('runTime')}
        range={RUN_TIME}
        value={end?.kind === 'runTime' ? end.minutes : runTimeMin}
        onChange={minutes => onChange({end: {kind: 'runTime', minutes}})}
      />
      <TimeField
        label={t('dived.surfaced')}
        error={errorOn('clock')}
        kind="clock"
        value={end?.kind === 'clock' ? end.minutes : clockMin}
        onChange={minutes => onChange({end: {kind: 'clock', minutes}})}
      />
    </Fields>
  );
};

/** The real start, depths, times and surfacing time. A log has only its start to correct. */
export const DivedFields = (props: Props) => {
  const {t} = useLocale();
  return (
    <>
      <StartFields
        timeLabel={t('dived.started')}
        value={props.form}
        onChange={props.onChange}
      />
      {props.form.levels.length > 0 && (
        <>
          <LevelFields {...props} />
          <EndFields {...props} />
        </>
      )}
    </>
  );
};
