import {View} from 'react-native';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {Chip} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {diverName} from './names';

interface Props {
  diverIds: string[];
  member: number;
  onChange(member: number): void;
}

/** Chooses whose figures are shown. A single diver needs no choice. */
export const DiverChips = ({diverIds, member, onChange}: Props) => {
  const locale = useLocale();
  const divers = useDivers();
  return (
    diverIds.length > 1 && (
      <View
        role="radiogroup"
        aria-label={locale.t('team.shown')}
        style={layout.wrap}>
        {diverIds.map((id, index) => (
          <Chip
            key={id}
            label={diverName(locale, divers, id)}
            group={locale.t('team.shown')}
            chosen={index === member}
            onPress={() => onChange(index)}
          />
        ))}
      </View>
    )
  );
};
