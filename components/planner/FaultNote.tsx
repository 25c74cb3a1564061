import {useDivers} from '../../state/library';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {diverName} from '../plan/names';
import {useEditing} from './editing';
import {faultOf, isSheet} from './fault';

/** Stands where the plan would, and leads to the entry that is wrong. */
export const FaultNote = ({onShow}: {onShow(): void}) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const editing = useEditing();
  if (!editing) {
    return null;
  }
  const {dive, kit} = editing;
  const fault = faultOf(dive);
  const {part} = fault;
  const diverId = fault.diverId ?? kit.diverId;
  const name = diverName(locale, divers, diverId);
  const isAnothers = diverId !== kit.diverId && part !== 'offTeam';
  const title = t('plan.checkInput');
  return (
    <Note
      kind="danger"
      title={
        isAnothers ? t('common.labelled', {label: name, value: title}) : title
      }
      text={t(`fault.${part}`, {name})}>
      {(isSheet(part) || isAnothers) && (
        <LinkButton icon="edit" label={t('fault.show')} onPress={onShow} />
      )}
    </Note>
  );
};
