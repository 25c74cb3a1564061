import {differsFromProfile, kitFromProfile} from '../../models/profile-fill';
import {useDivers, useGases} from '../../state/library';
import {Aside} from '../generic/Aside';
import {useLocale} from '../generic/locale';
import {useEditing} from '../planner/editing';

export const ProfileShortcuts = () => {
  const {t} = useLocale();
  const editing = useEditing();
  const gases = useGases();
  const diver = useDivers().find(each => each.id === editing?.kit.diverId);
  return (
    editing &&
    diver &&
    differsFromProfile(editing.kit, diver, gases) && (
      <Aside
        text={t('dive.differs', {name: diver.name})}
        label={t('dive.refill')}
        onPress={() => editing.changeKit(kitFromProfile(diver, gases))}
      />
    )
  );
};
