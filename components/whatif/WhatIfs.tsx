import {useCallback} from 'react';
import {View} from 'react-native';
import {type PlannedDive, planOf, whatIfs} from '../../engine';
import {RANGES} from '../../models/limits';
import {useDiveIds} from '../../state/open-dive';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {variationName} from '../plan/what-if-text';
import type {Editing} from '../planner/editing';
import {useRoutes} from '../routes';
import {Answer} from './Answer';
import {CaseRow} from './CaseRow';

export const WhatIfs = ({dive, member, changeOptions}: Editing) => {
  const locale = useLocale();
  const navigation = useRoutes();
  const ids = useDiveIds();
  const question = useCallback(
    (tripDive: PlannedDive) => whatIfs(tripDive, member),
    [member],
  );
  return (
    <>
      <NumberFields
        ranges={{whatIfMin: RANGES.extraMin, whatIfDepthM: RANGES.extraDepthM}}
        value={dive.options}
        onChange={changeOptions}
      />
      <Answer question={question}>
        {(cases, tripDive) => (
          <>
            <View>
              {cases.map((each, index) => (
                <CaseRow
                  key={index}
                  name={variationName(locale, tripDive.dive, each.variation)}
                  tripDive={each.tripDive}
                  member={member}
                  baseMin={planOf(tripDive, member)?.totalRunTimeMin}
                />
              ))}
            </View>
            <Button
              label={locale.t('whatIf.openSlate')}
              disabled={!planOf(tripDive, member)}
              onPress={() =>
                navigation.navigate('Share', {...ids, member, card: 'slate'})
              }
            />
          </>
        )}
      </Answer>
    </>
  );
};
