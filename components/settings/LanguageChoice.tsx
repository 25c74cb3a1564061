import {View} from 'react-native';
import type {Settings} from '../../models/settings';
import {layout} from '../../stylesheets/layout';
import {LANGUAGE_NAMES, LANGUAGES} from '../../translation/languages';
import {Chip} from '../generic/Chip';
import {Field} from '../generic/Field';
import {useLocale} from '../generic/locale';

interface Props {
  value: Settings['language'];
  onChange(language: Settings['language']): void;
}

export const LanguageChoice = ({value, onChange}: Props) => {
  const {t} = useLocale();
  const label = t('settings.language');
  return (
    <Field isGroup label={label}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {(['device', ...LANGUAGES] as const).map(language => (
          <Chip
            key={language}
            label={
              language === 'device'
                ? t('settings.device')
                : LANGUAGE_NAMES[language]
            }
            group={label}
            chosen={language === value}
            onPress={() => onChange(language)}
          />
        ))}
      </View>
    </Field>
  );
};
