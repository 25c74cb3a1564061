import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {layout} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme';
import {Line} from '../chart/parts';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';

const Entry = ({label, children}: {label: string; children: ReactNode}) => (
  <View style={[layout.row, styles.entry]}>
    <Svg width={12} height={10}>
      {children}
    </Svg>
    <Text kind="caption">{label}</Text>
  </View>
);

export const BarsKey = ({hasHelium}: {hasHelium: boolean}) => {
  const {t} = useLocale();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={layout.pairs}>
      <Entry label={t('tissues.nitrogen')}>
        <Rect width={10} height={10} fill={colors.nitrogen} />
      </Entry>
      {hasHelium && (
        <Entry label={t('tissues.helium')}>
          <Rect width={10} height={10} fill={colors.helium} />
        </Entry>
      )}
      <Entry label={t('tissues.ambient')}>
        <Line d="M0 5H12" tone="text" dashed />
      </Entry>
      <Entry label={t('tissues.gfAllowed')}>
        <Line d="M0 5H12" tone="danger" width={2} />
      </Entry>
    </View>
  );
};

const styles = StyleSheet.create({entry: {gap: 4}});
