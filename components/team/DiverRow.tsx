import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {CylinderPicture} from '../../assets/CylinderPicture';
import {isValidKit, type Kit} from '../../models/kit';
import {layout, useRules} from '../../stylesheets/layout';
import {GAP} from '../../stylesheets/metrics';
import {GasPairs} from '../gas/GasPairs';
import {Tag} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {gradientsName} from '../plan/names';

interface RowProps {
  name: string;
  tag?: string;
  /** For someone on the team. */
  kit?: Kit;
}

/** Its children are the words to tap. */
export const DiverRow = ({
  name,
  tag,
  kit,
  children,
}: PropsWithChildren<RowProps>) => {
  const locale = useLocale();
  const {t} = locale;
  const rules = useRules();
  const hasError = kit !== undefined && !isValidKit(kit);
  const cylinder = kit?.gases[0].cylinders[0];
  return (
    <View style={[styles.row, rules.below]}>
      {cylinder && (
        <CylinderPicture
          tone="label"
          volumeL={cylinder.volumeL}
          rig={cylinder.rig}
        />
      )}
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <Text bold style={layout.shrink}>
            {name}
          </Text>
          {tag !== undefined && <Tag label={tag} />}
          {kit?.rebreather && <Tag label={t('loop.title')} />}
          {kit && !hasError && (
            <Text kind="small" tone="muted">
              {`${t('plan.gf')} ${gradientsName(kit)}`}
            </Text>
          )}
        </View>
        {kit && <GasPairs gases={kit.gases} />}
        {hasError && <Flag kind="danger" title={t('plan.checkInput')} />}
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP, minHeight: 74, paddingTop: 8},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    minHeight: 8,
  },
});
