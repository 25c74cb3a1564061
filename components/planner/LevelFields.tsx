import {useWindowDimensions} from 'react-native';
import type {Dive} from '../../models/dive';
import {withLevel} from '../../models/levels';
import {RANGES} from '../../models/limits';
import {profileProblems} from '../../models/rules';
import {useEditDive} from '../../state/open-dive';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {errorsOf} from '../generic/problems';

/** From here on, a field's label has room to say what the time includes. */
const LONG_LABEL_FROM_WIDTH = 375;

interface Props {
  index: number;
  isOnly: boolean;
  depthM: number;
  timeMin: number;
  error?: string;
}

const DepthAndTime = ({index, isOnly, depthM, timeMin, error}: Props) => {
  const {t} = useLocale();
  const edit = useEditDive();
  const {width, fontScale} = useWindowDimensions();
  const number = index + 1;
  const bottomTime =
    width / fontScale < LONG_LABEL_FROM_WIDTH
      ? t('dive.bottomTime')
      : t('dive.bottomTimeWithDescent');
  return (
    <Fields>
      <NumberField
        label={isOnly ? t('dive.maxDepth') : t('dive.levelDepth', {number})}
        range={RANGES.depthM}
        value={depthM}
        onChange={value =>
          edit(dive => withLevel(dive, index, {depthM: value}))
        }
      />
      <NumberField
        label={isOnly ? bottomTime : t('dive.levelTime', {number})}
        range={RANGES.bottomTimeMin}
        value={timeMin}
        error={error}
        onChange={value =>
          edit(dive => withLevel(dive, index, {timeMin: value}))
        }
      />
    </Fields>
  );
};

export const LevelFields = ({dive, index}: {dive: Dive; index: number}) => {
  const locale = useLocale();
  const {depthM, timeMin} = dive.levels[index];
  return (
    <DepthAndTime
      index={index}
      isOnly={dive.levels.length === 1}
      depthM={depthM}
      timeMin={timeMin}
      error={errorsOf(locale, profileProblems(dive))(`levels.${index}`)}
    />
  );
};
