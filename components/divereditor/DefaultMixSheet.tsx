import type {Mix} from '../../models/gas';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {fractionsName} from '../plan/gas-names';

interface Props {
  current: Mix;
  added: Mix;
  onUse(): void;
  onClose(): void;
}

/** Asks whether a new bottom mix is the one that plans start on. */
export const DefaultMixSheet = ({current, added, onUse, onClose}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const gas = fractionsName(locale, added);
  return (
    <Sheet
      title={t('divers.startOn', {gas})}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('divers.keepGas', {gas: fractionsName(locale, current)})}
            onPress={onClose}
          />
          <Button
            look="primary"
            label={t('common.use', {value: gas})}
            onPress={() => {
              onClose();
              onUse();
            }}
          />
        </>
      }>
      <Text>{t('divers.startOnText')}</Text>
    </Sheet>
  );
};
