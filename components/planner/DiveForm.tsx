import type {Ref} from 'react';
import {View} from 'react-native';
import {teamOf} from '../../models/team';
import {useShowMember} from '../../state/open-dive';
import {layout, useRules} from '../../stylesheets/layout';
import {Terms} from '../generic/Terms';
import {DiverChips} from '../plan/DiverChips';
import {TeamSection} from '../team';
import {Explore} from '../whatif';
import {useEditing} from './editing';
import {MainFields} from './MainFields';
import {MoreOptions} from './MoreOptions';
import {Results} from './Results';

/** The open dive's inputs, and under them all that follows from those. */
export const DiveForm = ({resultsRef}: {resultsRef: Ref<View>}) => {
  const rules = useRules();
  const editing = useEditing();
  const showMember = useShowMember();
  if (!editing) {
    return null;
  }
  const {dive, member, isValid} = editing;
  return (
    <>
      <DiverChips
        diverIds={teamOf(dive).map(kit => kit.diverId)}
        member={member}
        disabled={!isValid}
        onChange={showMember}
      />
      <MainFields {...editing} />
      <View style={rules.below}>
        <MoreOptions {...editing} />
        <TeamSection {...editing} />
      </View>
      <View style={layout.stack} ref={resultsRef} collapsable={false}>
        <Results member={member} />
      </View>
      <View>
        <Explore {...editing} />
        <Terms />
      </View>
    </>
  );
};
