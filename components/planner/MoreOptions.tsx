import {View} from 'react-native';
import {roundDepthM} from '../../format/units';
import {TURN_RULES} from '../../models/dive-options';
import {LIMITS, RANGES} from '../../models/limits';
import {profileProblems} from '../../models/rules';
import {SacFields} from '../divereditor/PersonalFields';
import {Choice} from '../generic/Choice';
import {Fold} from '../generic/Fold';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {OptionalNumbers} from '../generic/OptionalNumbers';
import {TextField} from '../generic/TextField';
import {optionPairs} from '../plan/option-pairs';
import {RateFields, WaterChoice} from '../settings/DefaultFields';
import type {Editing} from './editing';
import {AddLevel} from './LevelFields';

const Options = (editing: Editing) => {
  const {dive, kit, changeOptions: change, changeKit} = editing;
  const {t, f} = useLocale();
  const {decoAscentRate} = dive.options;
  return (
    <>
      {dive.levels.length === 0 && <AddLevel {...editing} />}
      <RateFields value={dive.options} onChange={change} />
      <SacFields value={kit} onChange={changeKit} />
      <WaterChoice value={dive.options} onChange={change} />
      <NumberFields
        ranges={{
          switchMin: RANGES.switchMin,
          stressFactor: RANGES.stressFactor,
        }}
        value={dive.options}
        onChange={change}
      />
      <Choice
        label={t('options.turnRule')}
        options={TURN_RULES.map(value => ({
          value,
          label: t(`options.${value}`),
        }))}
        value={dive.options.turnRule}
        onChange={turnRule => change({turnRule})}
      />
      <View>
        <OptionalNumbers
          label={t('options.slowerAscent')}
          ranges={{decoAscentRate: RANGES.rate}}
          initial={{decoAscentRate: 3}}
          value={decoAscentRate === null ? null : {decoAscentRate}}
          problems={profileProblems(dive)}
          onChange={rate => change(rate ?? {decoAscentRate: null})}
        />
        <OptionalNumbers
          label={t('options.oxygenBreaks')}
          ranges={{onMin: RANGES.oxygenOnMin, offMin: RANGES.oxygenOffMin}}
          initial={{onMin: 12, offMin: 6}}
          value={dive.options.oxygenBreaks}
          onChange={oxygenBreaks => change({oxygenBreaks})}
        />
        <OptionalNumbers
          label={t('options.safetyStop')}
          ranges={{depthM: RANGES.safetyStopM, timeMin: RANGES.safetyStopMin}}
          initial={{depthM: roundDepthM(f.units, 5, 15), timeMin: 3}}
          value={dive.options.safetyStop}
          onChange={safetyStop => change({safetyStop})}
        />
      </View>
      <TextField
        multiline
        label={t('dive.notes')}
        most={LIMITS.notesLength}
        value={dive.notes}
        onChange={notes => editing.change({notes})}
      />
    </>
  );
};

/** Folded, it names every option that changes the plan, so that none acts unseen. */
export const MoreOptions = (editing: Editing) => {
  const locale = useLocale();
  return (
    <Fold
      title={locale.t('options.title')}
      summary={optionPairs(locale, editing.dive, editing.kit)}
      locked={!editing.isValid}>
      <Options {...editing} />
    </Fold>
  );
};
