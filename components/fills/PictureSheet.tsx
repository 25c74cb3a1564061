import {View} from 'react-native';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Sheet} from '../generic/Sheet';
import {Cell, Table, TableRow} from '../generic/Table';
import {Text} from '../generic/Text';
import {gasTone} from '../plan/gas-names';
import {Banner} from '../share/Banner';
import {spacing} from '../share/parts';
import {Picture} from '../share/Picture';
import {useSharing} from '../share/useSharing';
import {type FillFacts, fillHeads, fillText} from './fill-text';
import {Totals} from './Totals';

/** A phone draws the whole picture in memory, and a chat app shrinks a longer one past reading. */
const MOST_LINES = 120;
const WIDTHS = [11, 8, 6, 7, 8];

const DiverTable = ({name, dives}: FillFacts['divers'][number]) => {
  const locale = useLocale();
  return (
    <View>
      <Text kind="heading">{name}</Text>
      <Table label={name} heads={fillHeads(locale)} widths={WIDTHS}>
        {dives.flatMap(dive =>
          dive.lines.map((line, index) => (
            <TableRow key={dive.id + index}>
              <Cell isFirst kind="caption" flex={WIDTHS[0]}>
                {index === 0 && dive.name}
                {index === 0 && (
                  <Text kind="caption" tone="muted">{`\n${dive.start}`}</Text>
                )}
              </Cell>
              <Cell kind="caption" flex={WIDTHS[1]}>
                {line.size}
              </Cell>
              <Cell
                kind="small"
                bold
                tone={gasTone(line.fill.wanted.mix)}
                flex={WIDTHS[2]}>
                {line.gas}
              </Cell>
              <Cell kind="small" bold flex={WIDTHS[3]}>
                {line.pressure}
              </Cell>
              <Cell
                kind="caption"
                tone={line.problem ? 'danger' : 'text'}
                flex={WIDTHS[4]}>
                {line.least}
              </Cell>
            </TableRow>
          )),
        )}
      </Table>
    </View>
  );
};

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
  const frame = {title: t('fills.asPicture'), notice, onClose};
  return facts.count > MOST_LINES ? (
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
