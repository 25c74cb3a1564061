import type {Ref} from 'react';
import {View} from 'react-native';
import {kitSchema} from '../../models/kit';
import {useShowDiver} from '../../state/open-dive';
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
  const showDiver = useShowDiver();
  if (!editing) {
    return null;
  }
  const {dive, kit, member, isValid} = editing;
  // Showing another diver would hide the field that is wrong.
  const hasKitError = !isValid && !kitSchema.safeParse(kit).success;
  return (
    <>
      <DiverChips
        diverIds={dive.team.map(each => each.diverId)}
        member={member}
        disabled={hasKitError}
        onChange={place => showDiver(dive.team[place].diverId)}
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
