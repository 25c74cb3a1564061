import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {startMinOf} from '../../engine';
import {tripStartMin} from '../../models/clock';
import type {DiveStart} from '../../models/dive';
import {useDiveTrip, useEditDive, usePlace} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {IconButton} from '../generic/Button';
import {OpenerField} from '../generic/DateField';
import {useLocale} from '../generic/locale';
import {Overlay} from '../generic/Overlay';
import {dayAndTime} from '../plan/history-text';
import {diveName} from '../plan/names';
import {DiverPicker} from './DiverPicker';
import {useEditing} from './editing';
import {IntervalFields} from './IntervalFields';
import {NameSheet} from './NameSheet';
import {StartSheet} from './StartSheet';
import {Title} from './Title';

interface Props {
  onStep(diveId: string): void;
}

interface LineProps extends Props {
  title: string;
  subtitle: string;
  previousId?: string;
  nextId?: string;
  onOpen(): void;
}

const TitleLine = ({
  title,
  subtitle,
  previousId,
  nextId,
  onStep,
  onOpen,
}: LineProps) => {
  const {t} = useLocale();
  const hasOthers = Boolean(previousId ?? nextId);
  return (
    <View style={layout.row}>
      {hasOthers && (
        <View style={styles.previous}>
          <IconButton
            icon="back"
            label={t('dive.previous')}
            disabled={!previousId}
            onPress={() => previousId && onStep(previousId)}
          />
        </View>
      )}
      <Title
        title={title}
        subtitle={subtitle}
        icon="edit"
        hint={t('dive.nameAndNotes')}
        onPress={onOpen}
      />
      {hasOthers && (
        <View style={styles.next}>
          <IconButton
            icon="forward"
            label={t('dive.next')}
            disabled={!nextId}
            onPress={() => nextId && onStep(nextId)}
          />
        </View>
      )}
      <DiverPicker />
    </View>
  );
};

/** A dive's name and place in its trip, and after another dive its interval. */
export const TripHeader = ({onStep}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const editing = useEditing();
  const open = useDiveTrip();
  const place = usePlace();
  const edit = useEditDive();
  const [sheet, setSheet] = useState<'name' | 'start'>();
  const openDetails = () => setSheet('name');
  const changeStart = (start: DiveStart) => edit(dive => ({...dive, start}));
  if (!editing || !open || !place) {
    return null;
  }
  const {dive} = editing;
  const {start} = dive;
  const {previous} = place;
  const others = open.trip.diveIds.filter(id => id !== dive.id);
  const index = previous ? others.indexOf(previous.id) + 1 : 0;
  const present = (id: string) =>
    open.chain.slots.find(slot => slot.id === id)?.dive?.id;
  const startMin = startMinOf(
    start,
    previous?.endMin ?? tripStartMin(open.trip),
  );
  const isTimed = !Number.isNaN(startMin);
  const position = t('dive.position', {
    number: index + 1,
    total: others.length + 1,
  });
  return (
    <>
      <TitleLine
        title={diveName(locale, {dive, index})}
        subtitle={
          isTimed && !previous
            ? `${position}${f.dot}${f.weekday(startMin)} ${f.clock(startMin)}`
            : position
        }
        previousId={present(others[index - 1])}
        nextId={present(others[index])}
        onStep={onStep}
        onOpen={openDetails}
      />
      <IntervalFields place={place} start={start} onChange={changeStart} />
      {sheet && (
        <Overlay label={t('dive.nameAndNotes')}>
          {sheet === 'name' ? (
            <NameSheet editing={editing} onClose={() => setSheet(undefined)}>
              <OpenerField
                label={t('dive.startsAt')}
                text={isTimed ? dayAndTime(locale, startMin) : '–'}
                onPress={() => setSheet('start')}
              />
            </NameSheet>
          ) : (
            <StartSheet
              place={place}
              start={start}
              onChange={changeStart}
              onClose={openDetails}
            />
          )}
        </Overlay>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  previous: {marginLeft: -GUTTER, marginRight: -8},
  next: {marginHorizontal: -8},
});
