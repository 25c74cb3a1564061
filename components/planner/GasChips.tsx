import {useState} from 'react';
import {View} from 'react-native';
import {planOf} from '../../engine';
import {usePlace, usePlannedDive} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {type KitChip, kitChips} from '../gas/kit-chips';
import {KitSheets} from '../gas/KitSheets';
import {TravelOffer} from '../gas/TravelOffer';
import {Chip} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {Overlay} from '../generic/Overlay';
import {useEditing} from './editing';

type Opens = KitChip['opens'] | 'add';

const GasChip = ({
  opens,
  onOpen,
  ...chip
}: KitChip & {onOpen(opens: Opens): void}) => (
  <Chip
    label={chip.label}
    detail={chip.detail}
    spoken={chip.spoken}
    tone={chip.isFaulty ? 'danger' : chip.tone}
    icon={chip.isFaulty ? 'danger' : undefined}
    onPress={() => onOpen(opens)}
  />
);

/** What the diver shown breathes, in one row. */
export const GasChips = () => {
  const locale = useLocale();
  const {t} = locale;
  const editing = useEditing();
  const place = usePlace();
  const tripDive = usePlannedDive();
  const [open, setOpen] = useState<Opens>();
  if (!editing || !place) {
    return null;
  }
  const {kit, member, isValid} = editing;
  const plan = tripDive && planOf(tripDive, member);
  return (
    <View role="group" aria-label={t('gas.gases')} style={layout.wrap}>
      {kitChips(locale, kit, plan?.segments ?? [], isValid).map(chip => (
        <GasChip key={chip.opens} {...chip} onOpen={setOpen} />
      ))}
      <Chip
        label=""
        icon="plus"
        spoken={t('gas.add')}
        tone="muted"
        onPress={() => setOpen('add')}
      />
      {tripDive && <TravelOffer tripDive={tripDive} member={member} />}
      {open !== undefined && (
        <Overlay label={t('gas.gases')}>
          <KitSheets
            editing={editing}
            surfaceBar={place.site.surfaceBar}
            firstStep={typeof open === 'number' ? kit.gases[open] : open}
            onClose={() => setOpen(undefined)}
          />
        </Overlay>
      )}
    </View>
  );
};
