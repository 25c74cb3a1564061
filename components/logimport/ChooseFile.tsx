import {useOpenFile} from '../../state/opened-file';
import {useServices} from '../../state/services';
import {Button} from '../generic/Button';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import {type Message, Note} from '../generic/Note';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useAction} from '../generic/useAction';
import {refusal} from './log-text';

interface Props {
  tripId?: string;
  /** Why the last file gave nothing. */
  cause?: Message;
}

export const ChooseFile = ({tripId, cause}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const {device} = useServices();
  const openFile = useOpenFile();
  const {run, notice} = useAction();
  const choose = async () => {
    const file = await device.pickFile();
    if (file) {
      await openFile(file, tripId);
    }
  };
  return (
    <Screen
      undo={null}
      notice={notice}
      footer={
        <Button
          look="primary"
          label={t('logs.choose')}
          onPress={() => run(choose, () => refusal(locale, 'unreadable'))}
        />
      }>
      <FormScroll>
        <Text kind="title">{t('logs.title')}</Text>
        {cause && <Note announce {...cause} />}
        <Text>{t('logs.about')}</Text>
        <Text kind="small" tone="muted">
          {t('logs.privacy')}
        </Text>
      </FormScroll>
    </Screen>
  );
};
