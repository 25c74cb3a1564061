import {View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Meter} from '../generic/Meter';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';

interface Props {
  task: 'reading' | 'adding';
  percent: number;
  onCancel(): void;
}

export const Progress = ({task, percent, onCancel}: Props) => {
  const {t, f} = useLocale();
  const label = t(`logs.${task}`, {done: f.share(percent)});
  return (
    <Screen
      undo={null}
      footer={<Button label={t('common.cancel')} onPress={onCancel} />}>
      <View style={layout.padded}>
        <Text kind="title">{t('logs.title')}</Text>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={layout.tightStack}>
          <Text>{label}</Text>
          <Meter share={percent / 100} tone="label" />
        </View>
      </View>
    </Screen>
  );
};
