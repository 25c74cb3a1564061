import {dequal} from 'dequal';
import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {type Dive, withOptions} from '../../models/dive';
import type {Settings} from '../../models/settings';
import {TextButton} from '../generic/Button';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {lastStopName} from '../plan/names';
import {ReplanSheet, useTripsToReplan} from './ReplanSheet';

/** Only those that the user has just changed: a dive keeps its others. */
type Props = Partial<Pick<Settings, 'lastStopM' | 'ppO2Bottom' | 'ppO2Deco'>>;

/** Offers to give saved trips a new last stop or ppO2 limit. */
export const LimitsOffer = ({lastStopM, ppO2Bottom, ppO2Deco}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const replan = useCallback(
    (dive: Dive) => {
      const changed = withOptions(dive, {
        lastStopM: lastStopM ?? dive.options.lastStopM,
        ppO2Bottom: ppO2Bottom ?? dive.options.ppO2Bottom,
        ppO2Deco: ppO2Deco ?? dive.options.ppO2Deco,
      });
      return dequal(changed.options, dive.options) ? dive : changed;
    },
    [lastStopM, ppO2Bottom, ppO2Deco],
  );
  const isDue = useTripsToReplan(replan).length > 0;
  const [isOpen, setOpen] = useState(false);
  const pairs = [
    [
      t('settings.lastStop'),
      lastStopM && lastStopName(locale, f.units, lastStopM),
    ],
    [t('fields.ppO2Bottom'), ppO2Bottom && f.amount('ppO2', ppO2Bottom)],
    [t('fields.ppO2Deco'), ppO2Deco && f.amount('ppO2', ppO2Deco)],
  ] as const;

  return (
    <>
      {isDue && (
        <Note kind="info" text={t('replan.offer')}>
          <TextButton label={t('replan.title')} onPress={() => setOpen(true)} />
        </Note>
      )}
      {isOpen && (
        <ReplanSheet
          title={t('replan.title')}
          replan={replan}
          undoLabel={t('replan.applied')}
          onClose={() => setOpen(false)}>
          <View>
            {pairs.map(
              ([label, value]) =>
                value && <Pair key={label} label={label} value={value} />,
            )}
          </View>
        </ReplanSheet>
      )}
    </>
  );
};
