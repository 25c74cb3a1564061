import type {Kit} from '../../models/kit';
import {useShowDiver} from '../../state/open-dive';
import {GradientFields} from '../divereditor/PersonalFields';
import {DiverChips} from '../plan/DiverChips';
import {type Editing, useEditing} from './editing';
import {LevelFields} from './LevelFields';

const TeamChips = ({team, member}: {team: Kit[]; member: number}) => {
  const showDiver = useShowDiver();
  return (
    <DiverChips
      diverIds={team.map(kit => kit.diverId)}
      member={member}
      onChange={place => showDiver(team[place].diverId)}
    />
  );
};

/** In a team, whose kit and plan the screen shows. */
export const ShownDiver = () => {
  const editing = useEditing();
  return (
    editing && <TeamChips team={editing.dive.team} member={editing.member} />
  );
};

const Gradients = ({
  gfLow,
  gfHigh,
  changeKit,
}: Pick<Kit, 'gfLow' | 'gfHigh'> & Pick<Editing, 'changeKit'>) => (
  <GradientFields value={{gfLow, gfHigh}} onChange={changeKit} />
);

/** The four numbers that stay in view. */
export const MainFields = () => {
  const editing = useEditing();
  return (
    editing && (
      <>
        <LevelFields dive={editing.dive} index={0} />
        <Gradients
          gfLow={editing.kit.gfLow}
          gfHigh={editing.kit.gfHigh}
          changeKit={editing.changeKit}
        />
      </>
    )
  );
};
