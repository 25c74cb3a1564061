import {mixesOf} from '../../models/diver';
import {withMixesOf} from '../../models/same-mixes';
import {withKit} from '../../models/team';
import {useDivers, useGases} from '../../state/library';
import {useLocale} from '../generic/locale';
import {diverName} from '../plan/names';
import type {Editing} from '../planner/editing';

/** Puts a buddy on the lead's mixes, in their own cylinders. */
export const useSameMixes = ({dive, edit}: Editing) => {
  const locale = useLocale();
  const divers = useDivers();
  const gases = useGases();
  const [lead] = dive.team;
  const label = locale.t('team.sameMixes', {
    name: diverName(locale, divers, lead.diverId),
  });
  const copyTo = (member: number) => {
    const kit = dive.team[member];
    const diver = divers.find(each => each.id === kit.diverId);
    const own = diver ? mixesOf(diver, gases) : [];
    const copied = withMixesOf(kit, lead, own, locale.f.units);
    edit(current => withKit(current, member, copied), label);
  };
  return {label, copyTo};
};
