import {View} from 'react-native';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {Banner} from '../share/Banner';
import {spacing} from '../share/parts';
import {Picture} from '../share/Picture';
import {useSharing} from '../share/useSharing';
import {DiverTable} from './DiverTable';
import {type FillFacts, fillText} from './fill-text';
import {Totals} from './Totals';

/** A phone draws the whole picture in memory, and a chat app shrinks a longer one past reading. */
const MAX_ROWS = 160;

interface Props {
  facts: FillFacts;
  fileTitle: string;
  onClose(): void;
}

/** The fill list as a picture for the fill station. */
export const PictureSheet = ({facts, fileTitle, onClose}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const {pictureRef, notice, toPhotos, asText, asImage} = useSharing(
    fileTitle,
    () => fillText(locale, facts),
  );
  const rows = facts.divers
    .flatMap(diver => diver.dives)
    .reduce((sum, dive) => sum + 1 + dive.lines.length, 0);
  const frame = {title: t('fills.asPicture'), notice, onClose};
  return rows > MAX_ROWS ? (
    <Sheet {...frame} footer={<Button look="primary" {...asText} />}>
      <Note
        kind="info"
        title={t('fills.tooLong')}
        text={t('fills.tooLongText')}
      />
    </Sheet>
  ) : (
    <Sheet
      {...frame}
      footer={
        <>
          <Button {...toPhotos} />
          <Button look="primary" {...asImage} />
        </>
      }>
      <Picture ref={pictureRef}>
        <Banner date={facts.date} />
        <View style={spacing.body}>
          <View>
            <Text kind="title">{t('fills.title')}</Text>
            <Text kind="small">{facts.trip}</Text>
          </View>
          <Totals facts={facts} />
          {facts.divers.map(diver => (
            <DiverTable key={diver.id} {...diver} />
          ))}
          <Text kind="caption" tone="muted">
            {`${t('fills.about')} ${t('fills.analyse')}`}
          </Text>
        </View>
      </Picture>
    </Sheet>
  );
};
