import {View} from 'react-native';
import type {CarriedGas, Mix} from '../../models/gas';
import {bottomOffers} from '../../models/mix-offers';
import {Button, LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Sheet} from '../generic/Sheet';
import {BestMixButton} from './BestMixButton';
import type {GasSetting} from './gas-setting';
import {GasRow} from './GasRow';
import {MixChoices} from './MixChoices';
import {MixFigures} from './MixFigures';

interface Props {
  gas: CarriedGas;
  setting: GasSetting;
  onChoose(mix: Mix): void;
  onEdit(): void;
  onRebreather(): void;
  onClose(): void;
}

/** One tap puts another mix in the same cylinders. All else is in the editor. */
export const BottomGasSheet = ({
  gas,
  setting,
  onChoose,
  onEdit,
  onRebreather,
  onClose,
}: Props) => {
  const {t} = useLocale();
  const limitBar = setting.options.ppO2Bottom;
  return (
    <Sheet
      title={t('gas.bottomGas')}
      onClose={onClose}
      footer={<Button look="primary" label={t('gas.edit')} onPress={onEdit} />}>
      <MixChoices
        label={t('gas.choose')}
        offers={bottomOffers(setting.ownMixes)}
        current={gas}
        onChoose={onChoose}
      />
      <BestMixButton
        setting={setting}
        limitBar={limitBar}
        onChoose={onChoose}
      />
      <View>
        <GasRow gas={gas} onPress={onEdit} />
        <MixFigures
          mix={gas}
          limitBar={limitBar}
          use="bottom"
          setting={setting}
        />
      </View>
      <LinkButton icon="loop" label={t('loop.use')} onPress={onRebreather} />
    </Sheet>
  );
};
