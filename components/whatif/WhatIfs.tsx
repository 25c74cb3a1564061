import {useCallback} from 'react';
import {View} from 'react-native';
import {whatIfs} from '../../engine/explore/what-if';
import {type DiveLeg, planOf} from '../../engine/trip/leg';
import {RANGES} from '../../models/limits';
import {Button} from '../generic/Button';
import {NumberFields} from '../generic/NumberFields';
import {useWords} from '../generic/words';
import {variationName} from '../plan/messages';
import type {Editing} from '../planner/editing';
import {useRoutes} from '../routes';
import {Answer} from './Answer';
import {CaseRow} from './CaseRow';

export const WhatIfs = ({dive, member, change}: Editing) => {
  const words = useWords();
  const navigation = useRoutes();
  const question = useCallback(
    (leg: DiveLeg) => whatIfs(leg, member),
    [member],
  );
  return (
    <>
      <NumberFields
        ranges={{whatIfMin: RANGES.extraMin, whatIfDepthM: RANGES.extraDepthM}}
        value={dive}
        onChange={change}
      />
      <Answer question={question}>
        {(cases, leg) => (
          <>
            <View>
              {cases.map((each, index) => (
                <CaseRow
                  key={index}
                  name={variationName(words, leg.dive, each.variation)}
                  leg={each.leg}
                  member={member}
                  baseMin={planOf(leg, member)?.totalRunTimeMin}
                />
              ))}
            </View>
            <Button
              label={words.t('whatIf.openSlate')}
              disabled={!planOf(leg, member)}
              onPress={() =>
                navigation.navigate('Share', {member, card: 'slate'})
              }
            />
          </>
        )}
      </Answer>
    </>
  );
};
