import {View} from 'react-native';
import {version} from '../../package.json';
import {layout} from '../../stylesheets/layout';
import {LinkButton} from '../generic/Button';
import {Pair} from '../generic/Figures';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Screen} from '../generic/Screen';
import {Terms} from '../generic/Terms';
import {Text} from '../generic/Text';
import type {ScreenProps} from '../routes';
import {
  LastStopChoice,
  LimitFields,
  RateFields,
  WaterChoice,
} from './DefaultFields';
import {LanguageChoice} from './LanguageChoice';
import {LimitsOffer} from './LimitsOffer';
import {StopUnitsOffer} from './StopUnits';
import {UnitsChoice} from './UnitsChoice';
import {useSettingsForm} from './useSettingsForm';

export const SettingsScreen = ({navigation}: ScreenProps<'Settings'>) => {
  const {t} = useLocale();
  const {shown, changed, isValid, notice, change, onFocus} = useSettingsForm();
  const unsaved = {kind: 'caution', text: t('settings.invalid')} as const;

  return (
    <Screen notice={notice ?? (isValid ? undefined : unsaved)}>
      <FormScroll>
        <View>
          <Text kind="title">{t('settings.title')}</Text>
          <Text kind="small" tone="muted">
            {t('settings.atOnce')}
          </Text>
        </View>
        <LanguageChoice
          value={shown.language}
          onChange={language => change({language})}
        />
        <UnitsChoice value={shown.units} onChange={units => change({units})} />
        <StopUnitsOffer />

        <Text kind="heading">{t('settings.newDives')}</Text>
        <View style={layout.stack} onFocus={onFocus}>
          <LastStopChoice
            units={shown.units}
            value={shown.lastStopM}
            onChange={change}
          />
          <LimitFields value={shown} onChange={change} />
          <LimitsOffer
            lastStopM={changed.lastStopM}
            ppO2Bottom={changed.ppO2Bottom}
            ppO2Deco={changed.ppO2Deco}
          />
          <RateFields value={shown} onChange={change} />
          <WaterChoice
            hint={t('settings.waterHint')}
            value={shown}
            onChange={change}
          />
        </View>

        <Text kind="heading">{t('settings.data')}</Text>
        <Text kind="small">{t('settings.dataText')}</Text>
        <LinkButton
          icon="file"
          label={t('backup.title')}
          onPress={() => navigation.navigate('Backup', {})}
        />

        <Text kind="heading">{t('settings.about')}</Text>
        <Note kind="caution" title={t('safety.text')} text={t('safety.more')} />
        <Pair label={t('settings.version')} value={version} />
        <View>
          <LinkButton
            icon="info"
            label={t('licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
          <Terms />
        </View>
      </FormScroll>
    </Screen>
  );
};
