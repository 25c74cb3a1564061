import {View} from 'react-native';
import {roundDepthM} from '../../format/units';
import {type Level, newLevel} from '../../models/levels';
import {LIMITS, RANGES} from '../../models/limits';
import {profileProblems} from '../../models/rules';
import {layout} from '../../stylesheets/layout';
import {Aside} from '../generic/Aside';
import {LinkButton} from '../generic/Button';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {errorsOf} from '../generic/problems';
import type {Editing} from './editing';

/** A new level starts at about half the last one's depth, on a round figure. */
export const AddLevel = ({dive, change}: Editing) => {
  const {t, f} = useLocale();
  const stepM = roundDepthM(f.units, 3, 10);
  const lastM = dive.levels[dive.levels.length - 1].depthM;
  const level = newLevel((Math.round(lastM / 2 / stepM) || 1) * stepM, 10);
  return (
    <LinkButton
      icon="plus"
      label={t('dive.addLevel')}
      disabled={dive.levels.length >= LIMITS.levels}
      onPress={() => change({levels: [...dive.levels, level]})}
    />
  );
};

export const LevelFields = (editing: Editing) => {
  const {dive, change} = editing;
  const {levels} = dive;
  const locale = useLocale();
  const {t} = locale;
  const errorOf = errorsOf(locale, profileProblems(dive));
  const changeLevel = (index: number, patch: Partial<Level>) =>
    change({
      levels: levels.map((level, i) =>
        i === index ? {...level, ...patch} : level,
      ),
    });

  return (
    <>
      <Fields>
        <NumberField
          label={
            levels.length > 1
              ? t('dive.levelDepth', {number: 1})
              : t('dive.maxDepth')
          }
          range={RANGES.depthM}
          value={levels[0].depthM}
          onChange={depthM => changeLevel(0, {depthM})}
        />
        <NumberField
          label={
            levels.length > 1
              ? t('dive.levelTime', {number: 1})
              : t('dive.bottomTime')
          }
          hint={t('dive.includesDescent')}
          range={RANGES.bottomTimeMin}
          value={levels[0].timeMin}
          error={errorOf('levels.0')}
          onChange={timeMin => changeLevel(0, {timeMin})}
        />
      </Fields>
      {levels.map(
        (level, index) =>
          index > 0 && (
            <View key={index} style={layout.stack}>
              <Fields>
                <NumberField
                  label={t('dive.levelDepth', {number: index + 1})}
                  range={RANGES.depthM}
                  value={level.depthM}
                  onChange={depthM => changeLevel(index, {depthM})}
                />
                <NumberField
                  label={t('dive.levelTime', {number: index + 1})}
                  range={RANGES.bottomTimeMin}
                  value={level.timeMin}
                  error={errorOf(`levels.${index}`)}
                  onChange={timeMin => changeLevel(index, {timeMin})}
                />
              </Fields>
              <Aside
                text={t('dive.includesTravel')}
                label={t('common.remove')}
                spoken={t('dive.removeLevel', {number: index + 1})}
                onPress={() =>
                  change({levels: levels.filter((_, i) => i !== index)})
                }
              />
            </View>
          ),
      )}
      {levels.length > 1 && <AddLevel {...editing} />}
    </>
  );
};
