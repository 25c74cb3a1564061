import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {startMinOf} from '../../engine';
import {useDiveTrip, usePlace} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {IconButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {diveName} from '../plan/names';
import {DiverPicker} from './DiverPicker';
import {useEditing} from './editing';
import {IntervalFields} from './IntervalFields';
import {NameSheet} from './NameSheet';
import {Title} from './Title';

interface Props {
  onStep(diveId: string): void;
}

interface LineProps extends Props {
  title: string;
  subtitle: string;
  previousId?: string;
  nextId?: string;
  onRename(): void;
}

const TitleLine = ({
  title,
  subtitle,
  previousId,
  nextId,
  onStep,
  onRename,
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
        onPress={onRename}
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
  const [isNaming, setNaming] = useState(false);
  const rename = () => setNaming(true);
  if (!editing || !open || !place) {
    return null;
  }
  const {dive} = editing;
  const {previous} = place;
  const others = open.trip.diveIds.filter(id => id !== dive.id);
  const index = previous ? others.indexOf(previous.id) + 1 : 0;
  const present = (id: string) =>
    open.chain.slots.find(slot => slot.id === id)?.dive?.id;
  const startMin = startMinOf(dive.start, previous?.endMin ?? NaN);
  const position = t('dive.position', {
    number: index + 1,
    total: others.length + 1,
  });
  return (
    <>
      <TitleLine
        title={diveName(locale, {dive, index})}
        subtitle={
          Number.isFinite(startMin)
            ? `${position}${f.dot}${f.shortDay(startMin)} ${f.clock(startMin)}`
            : position
        }
        previousId={present(others[index - 1])}
        nextId={present(others[index])}
        onStep={onStep}
        onRename={rename}
      />
      {previous && (
        <IntervalFields
          previous={previous}
          start={dive.start}
          onChange={start => editing.change({start})}
        />
      )}
      {isNaming && (
        <NameSheet editing={editing} onClose={() => setNaming(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  previous: {marginLeft: -GUTTER, marginRight: -8},
  next: {marginHorizontal: -8},
});
