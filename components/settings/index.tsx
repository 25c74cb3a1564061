import {dequal} from 'dequal';
import {useState} from 'react';
import {View} from 'react-native';
import {RANGES} from '../../models/limits';
import {type Settings, settingsSchema} from '../../models/settings';
import {version} from '../../package.json';
import {changeSettings} from '../../state/edits/settings';
import {useSettings} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {LANGUAGE_NAMES} from '../../translation/languages';
import {Button, LinkButton} from '../generic/Button';
import {Chip} from '../generic/Chip';
import {Choice} from '../generic/Choice';
import {Field} from '../generic/Field';
import {Pair} from '../generic/Figures';
import {FormScroll} from '../generic/FormScroll';
import {LeaveSheet, useLeaveGuard} from '../generic/LeaveGuard';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {NumberFields} from '../generic/NumberFields';
import {Screen} from '../generic/Screen';
import {Terms} from '../generic/Terms';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';
import type {ScreenProps} from '../routes';
import {RateFields, WaterChoice} from './DefaultFields';
import {UnitsChoice} from './UnitsChoice';

export const SettingsScreen = ({navigation}: ScreenProps<'Settings'>) => {
  const {t, f} = useLocale();
  const settings = useSettings();
  const {save, notice} = useSave();
  const choose = (change: Partial<Settings>) => save(changeSettings(change));

  // A choice takes effect at once. Numbers wait for Save, since every number
  // on the way to the one being typed would otherwise re-plan all dives.
  const [typed, setTyped] = useState<Partial<Settings>>({});
  const type = (change: Partial<Settings>) => setTyped({...typed, ...change});
  const shown = {...settings, ...typed};
  const isEdited = !dequal(shown, settings);
  const canSave = settingsSchema.safeParse(shown).success;
  const guard = useLeaveGuard(isEdited);

  return (
    <Screen
      notice={notice}
      footer={
        isEdited && (
          <Button
            look="primary"
            label={t('common.save')}
            disabled={!canSave}
            onPress={() => choose(typed)}
          />
        )
      }>
      <FormScroll>
        <Text kind="title">{t('settings.title')}</Text>
        <Field label={t('settings.language')}>
          <View
            role="radiogroup"
            aria-label={t('settings.language')}
            style={layout.wrap}>
            {settingsSchema.shape.language.options.map(language => (
              <Chip
                key={language}
                label={
                  language === 'device'
                    ? t('settings.device')
                    : LANGUAGE_NAMES[language]
                }
                chosen={language === settings.language}
                onPress={() => choose({language})}
              />
            ))}
          </View>
        </Field>
        <UnitsChoice
          value={settings.units}
          onChange={units => choose({units})}
        />

        <Text kind="heading">{t('settings.allDives')}</Text>
        <NumberFields
          ranges={{ppO2Bottom: RANGES.ppO2, ppO2Deco: RANGES.ppO2}}
          value={shown}
          onChange={type}
        />
        <Choice
          label={t('settings.lastStop')}
          options={[...settingsSchema.shape.lastStopM.values].map(value => ({
            value,
            label: f.stopDepth(value),
          }))}
          value={settings.lastStopM}
          onChange={lastStopM => choose({lastStopM})}
        />

        <Text kind="heading">{t('settings.newDives')}</Text>
        <RateFields value={shown} onChange={type} />
        <WaterChoice value={settings} onChange={choose} />

        <Text kind="heading">{t('settings.data')}</Text>
        <Text kind="small">{t('settings.dataText')}</Text>
        <LinkButton
          icon="file"
          label={t('backup.title')}
          disabled={isEdited}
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
      <LeaveSheet
        guard={guard}
        canSave={canSave}
        notice={notice}
        onSave={() => save(changeSettings(typed), guard.leave)}
      />
    </Screen>
  );
};
