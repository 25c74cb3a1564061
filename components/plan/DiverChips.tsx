import {View} from 'react-native';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {Chip} from '../generic/Chip';
import {steady} from '../generic/steady';
import {useWords} from '../generic/words';
import {diverName} from './names';

interface Props {
  diverIds: string[];
  member: number;
  disabled?: boolean;
  onChange(member: number): void;
}

/** Chooses whose figures are shown. A single diver needs no choice. */
export const DiverChips = steady(
  'onChange',
  ({diverIds, member, disabled, onChange}: Props) => {
    const words = useWords();
    const divers = useDivers();
    return (
      diverIds.length > 1 && (
        <View
          role="radiogroup"
          aria-label={words.t('team.shown')}
          style={layout.wrap}>
          {diverIds.map((id, index) => (
            <Chip
              key={id}
              label={diverName(words, divers, id)}
              chosen={index === member}
              disabled={disabled && index !== member}
              onPress={() => onChange(index)}
            />
          ))}
        </View>
      )
    );
  },
);
