import {useMemo, useState} from 'react';
import {View} from 'react-native';
import type {TripDive} from '../../engine';
import {pdfFile} from '../../services/pdf-service';
import {saveToFiles, shareFile} from '../../services/share-service';
import {useDivers} from '../../state/library';
import {useServices} from '../../state/services';
import {useWork} from '../../state/work';
import {Button} from '../generic/Button';
import {Choice} from '../generic/Choice';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {Calculating} from '../generic/Pending';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useAction} from '../generic/useAction';
import {useForm} from '../generic/useForm';
import type {Request} from './contents';
import {type Choices, ContentsFields} from './ContentsFields';
import {printoutOf, usualPaper} from './printout';

const PAPERS = ['A4', 'Letter'] as const;

interface Props extends Pick<Request, 'tripDives' | 'steps' | 'variants'> {
  day: TripDive[];
  /** The dive and diver that the user came from, if any. */
  dive?: TripDive;
  diverId?: string;
}

export const PrintForm = (props: Props) => {
  const {tripDives, day, dive, steps, variants} = props;
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const {device} = useServices();
  const [paper, setPaper] = useState(() => usualPaper(device.languages()));
  const {value: choices, change} = useForm<Choices>({
    scope: dive ? 'dive' : 'day',
    diverId: props.diverId ?? null,
    range: 'runTimes',
    hasFills: true,
  });
  const start = useMemo(() => {
    const chosen = dive && choices.scope === 'dive' ? [dive] : day;
    return () =>
      printoutOf(locale, divers, {
        ...choices,
        tripDives,
        chosen,
        steps,
        variants,
      });
  }, [locale, divers, choices, tripDives, day, dive, steps, variants]);
  const printout = useWork(start);
  const [isWriting, setWriting] = useState(false);
  const subject = useMemo(() => ({start, paper}), [start, paper]);
  const {run, notice, isBusy} = useAction(subject);

  const file = () => {
    setWriting(true);
    return pdfFile(device, {...printout!, paper}).finally(() =>
      setWriting(false),
    );
  };
  const toFiles = async (): Promise<Message | void> =>
    (await saveToFiles(device, await file())) === 'saved'
      ? {kind: 'good', title: t('pdf.saved')}
      : undefined;
  const doing = (action: () => Promise<Message | void>) => ({
    disabled: isBusy || !printout,
    onPress: () =>
      run(action, () => ({
        kind: 'danger',
        title: t('export.failed'),
        text: t('export.failedText'),
      })),
  });

  return (
    <Screen
      notice={isWriting ? {kind: 'info', title: t('pdf.writing')} : notice}
      footer={
        <>
          <Button label={t('pdf.save')} {...doing(toFiles)} />
          <Button
            look="primary"
            label={t('pdf.share')}
            {...doing(async () => shareFile(device, await file()))}
          />
        </>
      }>
      <FormScroll>
        <View>
          <Text kind="title">{t('pdf.title')}</Text>
          <Text kind="small">{t('pdf.about')}</Text>
        </View>
        <ContentsFields
          day={day}
          dive={dive}
          value={choices}
          onChange={change}
        />
        <Choice
          label={t('pdf.paper')}
          options={PAPERS.map(value => ({value, label: value}))}
          value={paper}
          onChange={setPaper}
        />
        {printout === undefined && <Calculating />}
      </FormScroll>
    </Screen>
  );
};
