import {StyleSheet, View} from 'react-native';
import {stopDepthM} from '../../engine';
import {newLevel, withLevel} from '../../models/levels';
import {LIMITS} from '../../models/limits';
import {layout, useRules} from '../../stylesheets/layout';
import {LinkButton, TextButton} from '../generic/Button';
import {Check} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {useTapGuard} from '../generic/TapGuard';
import {Text} from '../generic/Text';
import type {Editing} from './editing';
import {LevelFields} from './LevelFields';
import {LevelGas} from './LevelGas';
import {LiveSheet, type LiveSheetProps} from './LiveSheet';

const LevelEntry = ({editing, index}: {editing: Editing; index: number}) => {
  const {dive, edit, change} = editing;
  const {levels} = dive;
  const {t} = useLocale();
  const rules = useRules();
  return (
    <View style={[styles.level, rules.below]}>
      <LevelFields dive={dive} index={index} />
      {dive.team.map(({diverId}, member) => (
        <LevelGas key={diverId} dive={dive} index={index} member={member} />
      ))}
      <View style={layout.row}>
        <View style={layout.fill}>
          <Check
            label={t('levels.resting', {number: index + 1})}
            value={levels[index].isResting}
            onChange={isResting =>
              edit(each => withLevel(each, index, {isResting}))
            }
          />
        </View>
        {levels.length > 1 && (
          <TextButton
            label={t('common.remove')}
            spoken={t('dive.removeLevel', {number: index + 1})}
            onPress={() =>
              change(
                {levels: levels.filter((_, i) => i !== index)},
                t('levels.removed', {number: index + 1}),
              )
            }
          />
        )}
      </View>
    </View>
  );
};

export const LevelsSheet = (props: LiveSheetProps) => {
  const {editing} = props;
  const {levels} = editing.dive;
  const {t, f} = useLocale();
  // The sheet grows or shrinks under the finger.
  useTapGuard(levels.length);

  /** At about half the last one's depth, on a round figure. */
  const addLevel = () => {
    const steps = levels[levels.length - 1].depthM / 2 / stopDepthM(f.units, 1);
    const level = newLevel(stopDepthM(f.units, Math.round(steps) || 1), 10);
    editing.change({levels: [...levels, level]});
  };

  return (
    <LiveSheet title={t('levels.title')} {...props}>
      {levels.length > LIMITS.levels && (
        <Note kind="danger" text={t('levels.tooMany', {most: LIMITS.levels})} />
      )}
      {levels.map((_, index) => (
        <LevelEntry key={index} editing={editing} index={index} />
      ))}
      <LinkButton
        icon="plus"
        label={t('dive.addLevel')}
        disabled={levels.length >= LIMITS.levels}
        onPress={addLevel}
      />
      <Text kind="small" tone="muted">
        {t('levels.about')}
      </Text>
    </LiveSheet>
  );
};

const styles = StyleSheet.create({level: {gap: 6, paddingBottom: 4}});
