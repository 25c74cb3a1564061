import {View} from 'react-native';
import type {Dive} from '../../models/dive';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {Chip} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {diverName} from '../plan/names';
import {membersIn, type Scope} from './form';

interface Props {
  dive: Dive;
  scope: Scope;
  /** While there is an edit, which belongs to the scope that it was made in. */
  isLocked: boolean;
  onChange(scope: Scope): void;
}

/** Whom an entry is for. A single diver needs no choice. */
export const ScopeChips = ({dive, scope, isLocked, onChange}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const together = membersIn(dive, null).length;
  const scopes = [...(together ? [null] : []), ...dive.team.keys()];
  const nameOf = (each: Scope) =>
    each === null
      ? t(together < dive.team.length ? 'dived.theOthers' : 'dived.wholeTeam')
      : diverName(locale, divers, dive.team[each].diverId);
  return (
    dive.team.length > 1 && (
      <View role="radiogroup" aria-label={t('dived.scope')} style={layout.wrap}>
        {scopes.map(each => (
          <Chip
            key={each ?? 'team'}
            label={nameOf(each)}
            group={t('dived.scope')}
            chosen={each === scope}
            disabled={isLocked && each !== scope}
            onPress={() => onChange(each)}
          />
        ))}
      </View>
    )
  );
};
