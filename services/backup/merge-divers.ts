import type {DiverProfile} from '../../models/diver';
import {freeName} from '../../models/free-name';
import {byId, type Library} from '../../models/library';
import type {Backup} from './file';

export interface DiverOutcome {
  /** As they are, or will be, called here. */
  name: string;
  outcome: 'new' | 'present';
}

/** Only those that a diver lists, so that a deleted mix does not come back. */
const mixesToAdd = (
  divers: DiverProfile[],
  library: Library,
  backup: Backup,
) => {
  const listed = new Set(divers.flatMap(diver => diver.gasIds));
  const here = byId(library.gases);
  return backup.gases.filter(({id}) => listed.has(id) && !here.has(id));
};

/** The library's divers and mixes, followed by those that the backup adds. */
export const mergeDivers = (library: Library, backup: Backup) => {
  const here = byId(library.divers);
  const divers = [...library.divers];
  // Most phones have a "Me", and picking the wrong one means the wrong GFs.
  const nameFor = ({name}: DiverProfile) =>
    library.divers.some(diver => diver.name === name)
      ? freeName(name, [...divers, ...backup.divers])
      : name;

  const outcomes: DiverOutcome[] = [];
  for (const sent of backup.divers) {
    const present = here.get(sent.id);
    const name = present?.name ?? nameFor(sent);
    if (!present) {
      divers.push({...sent, name});
    }
    outcomes.push({name, outcome: present ? 'present' : 'new'});
  }
  const gases = [...library.gases, ...mixesToAdd(divers, library, backup)];
  return {divers, gases, outcomes};
};
