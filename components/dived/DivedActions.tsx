import {View} from 'react-native';
import type {PlannedDive} from '../../engine';
import type {Dive} from '../../models/dive';
import {isDived, wasPlanned} from '../../models/dived';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {hasOwnEntry, type Scope} from './form';
import {withoutEntry} from './outcome';

interface Props {
  tripDive: PlannedDive;
  scope: Scope;
  onRestart(): void;
  onSave(dive: Dive): void;
}

/** Ways back from an entry. A dive that never had a plan has none but deleting it. */
export const DivedActions = ({tripDive, scope, onRestart, onSave}: Props) => {
  const {t} = useLocale();
  const {dive} = tripDive;
  return (
    isDived(dive) &&
    wasPlanned(dive) && (
      <View>
        <LinkButton
          icon="undo"
          label={t('dived.fromPlan')}
          onPress={onRestart}
        />
        {scope !== null && hasOwnEntry(dive, scope) && (
          <LinkButton
            icon="diver"
            label={t('dived.followTeam')}
            onPress={() => onSave(withoutEntry(tripDive, scope))}
          />
        )}
        <LinkButton
          icon="trash"
          tone="danger"
          label={t('dived.remove')}
          onPress={() => onSave(withoutEntry(tripDive, null))}
        />
      </View>
    )
  );
};
