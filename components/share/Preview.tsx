import {useMemo, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {whatIfs} from '../../engine';
import {isoDate} from '../../models/clock';
import {fileName} from '../../services/export/file-name';
import {
  type OutgoingFile,
  saveToPhotos,
  shareFile,
} from '../../services/share-service';
import {useServices} from '../../state/services';
import {useWork} from '../../state/work';
import {layout} from '../../stylesheets/layout';
import {ThemeContext, themeOf} from '../../stylesheets/theme';
import {ProfileChart} from '../chart/ProfileChart';
import {Button} from '../generic/Button';
import {Choice} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {Pending} from '../generic/Pending';
import {Screen} from '../generic/Screen';
import {TextScale} from '../generic/Text';
import {useAction} from '../generic/useAction';
import {StopTable} from '../plan/StopTable';
import {Card} from './Card';
import {factsOf, type Subject} from './facts';
import {plainText} from './plain-text';
import {Slate} from './Slate';

const IMAGE_WIDTH_PX = 1080;
const CARDS = ['plan', 'slate'] as const;

export const Preview = ({
  subject,
  first,
}: {
  subject: Subject;
  first: (typeof CARDS)[number];
}) => {
  const {tripDive, member, plan} = subject;
  const locale = useLocale();
  const {t} = locale;
  const {device} = useServices();
  const {run, notice, isBusy} = useAction();
  const [card, setCard] = useState(first);
  const isSlate = card === 'slate';
  const cases = useWork(
    useMemo(
      () => (isSlate ? () => whatIfs(tripDive, member) : null),
      [isSlate, tripDive, member],
    ),
  );
  const facts = factsOf(locale, subject);
  const view = useRef<View>(null);
  const [size, setSize] = useState({width: 1, height: 1});

  const picture = async (): Promise<OutgoingFile> => ({
    name: fileName(
      `${isoDate(tripDive.startMin)} ${facts.name} ${t(`share.${card}`)}`,
      'png',
    ),
    mimeType: 'image/png',
    encoding: 'base64',
    text: await device.capture(view.current!, {
      widthPx: IMAGE_WIDTH_PX,
      heightPx: Math.round((IMAGE_WIDTH_PX * size.height) / size.width),
    }),
  });
  const toPhotos = async (): Promise<Message> =>
    (await saveToPhotos(device, await picture())) === 'saved'
      ? {kind: 'good', title: t('share.saved')}
      : {
          kind: 'caution',
          title: t('share.refused'),
          text: t('share.refusedText'),
        };
  const doing = (action: () => Promise<Message | void>) => ({
    disabled: isBusy || (isSlate && !cases),
    onPress: () =>
      run(action, () => ({
        kind: 'danger',
        title: t('share.failed'),
        text: t('export.failedText'),
      })),
  });

  return (
    <Screen
      notice={notice}
      footer={
        <>
          <Button label={t('share.toPhotos')} {...doing(toPhotos)} />
          <Button
            label={t('share.asText')}
            {...doing(() =>
              device.shareSheet.shareText(plainText(locale, subject, cases)),
            )}
          />
          <Button
            look="primary"
            label={t('share.image')}
            {...doing(async () => shareFile(device, await picture()))}
          />
        </>
      }>
      <ScrollView>
        <View style={layout.padded}>
          <Choice
            label={t('share.card')}
            options={CARDS.map(value => ({value, label: t(`share.${value}`)}))}
            value={card}
            onChange={setCard}
          />
        </View>
        <ThemeContext
          value={themeOf(isSlate ? 'slate' : 'light', locale.language)}>
          <TextScale value={1}>
            <Card ref={view} facts={facts} onSize={setSize}>
              {isSlate ? (
                <Pending>
                  {cases && (
                    <Slate tripDive={tripDive} member={member} cases={cases} />
                  )}
                </Pending>
              ) : (
                <>
                  <ProfileChart tripDive={tripDive} plan={plan} height={160} />
                  <StopTable segments={plan.segments} />
                </>
              )}
            </Card>
          </TextScale>
        </ThemeContext>
      </ScrollView>
    </Screen>
  );
};
