import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {chainFrom, hasDive, type PlannedDive, slotOf} from '../../engine';
import type {Dive} from '../../models/dive';
import {isDived, runTimeMinOf} from '../../models/dived';
import {saveDive} from '../../state/edits/dives';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {EditorSheet} from '../generic/EditorSheet';
import {KeepHeight} from '../generic/KeepHeight';
import {type Locale, useLocale} from '../generic/locale';
import {type Message, Note} from '../generic/Note';
import {useSave} from '../generic/useSave';
import {diveName} from '../plan/names';
import {Notes} from '../plan/Notes';
import {divedWarnings} from './dived-text';
import {DivedActions} from './DivedActions';
import {DivedFields} from './DivedFields';
import {DivedProfile} from './DivedProfile';
import {
  type DivedForm,
  hasOwnEntry,
  membersIn,
  plannedForm,
  type Scope,
  storedForm,
} from './form';
import {hasUsableKit, outcomeOf} from './outcome';
import {OwnAscents} from './OwnAscents';
import {ScopeChips} from './ScopeChips';

/** The head and foot. The rest fills the screen, so that no stepper moves when a warning comes. */
const SHEET_FRAME = 150;

interface Props {
  tripDive: PlannedDive;
  onClose(): void;
}

/** Under a minute is only the rounding of the run time. */
const fitMessage = (
  {t, f}: Locale,
  {spareMin, missingMin}: {spareMin: number; missingMin: number},
): Message | null => {
  if (missingMin >= 1) {
    return {kind: 'info', text: t('dived.missing', {time: f.time(missingMin)})};
  }
  return spareMin >= 1
    ? {kind: 'info', text: t('dived.spare', {time: f.timeLimit(spareMin)})}
    : null;
};

/** Marks a dive as dived as planned, or takes what really happened. */
export const DivedSheet = ({tripDive, onClose}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const {save, notice} = useSave();
  const {height} = useWindowDimensions();
  const {dive} = tripDive;
  const name = diveName(locale, tripDive);
  const [scope, setScope] = useState<Scope>(hasOwnEntry(dive, 0) ? 0 : null);
  const [edits, setEdits] = useState<Partial<DivedForm> | null>(null);

  const form = {...storedForm(tripDive, scope), ...edits};
  const keepsProfile =
    isDived(dive) && edits?.levels === undefined && edits?.end === undefined;
  const outcome = outcomeOf(tripDive, scope, form, keepsProfile);
  const followed =
    outcome && chainFrom(tripDive, [slotOf(outcome.dive)]).diveAt(0);
  const preview = followed && hasDive(followed) ? followed : null;
  const [member] = membersIn(dive, scope);

  const change = (typed: Partial<DivedForm>) => setEdits({...edits, ...typed});
  const store = (changed: Dive) =>
    save(saveDive(changed), onClose, t('dived.saved', {name}));

  return (
    <EditorSheet
      title={t('dived.title', {name})}
      isEdited={edits !== null}
      canSave={outcome !== null && (edits !== null || !isDived(dive))}
      saveLabel={
        !isDived(dive) && !edits && outcome?.entry.source === 'plan'
          ? t('dived.source.plan')
          : undefined
      }
      notice={notice}
      onSave={() => outcome && store(outcome.dive)}
      onClose={onClose}>
      <View
        style={[
          layout.stack,
          form.levels.length > 0 && {minHeight: height - SHEET_FRAME},
        ]}>
        <ScopeChips
          dive={dive}
          scope={scope}
          isLocked={edits !== null}
          onChange={setScope}
        />
        <KeepHeight isWaiting={!preview}>
          {preview ? (
            <DivedProfile tripDive={preview} member={member} />
          ) : (
            <Note
              kind="info"
              text={t(
                hasUsableKit(dive) ? 'dived.incomplete' : 'dived.unusableKit',
              )}
            />
          )}
        </KeepHeight>
        <DivedFields
          form={form}
          neededMin={outcome ? runTimeMinOf(outcome.entry.steps) : undefined}
          onChange={change}
        />
        {outcome && !form.end && form.levels.length > 0 && (
          <OwnAscents dive={outcome.dive} scope={scope} onChange={change} />
        )}
        {outcome && preview && (
          <Notes
            messages={[
              ...divedWarnings(locale, divers, preview),
              fitMessage(locale, outcome),
            ]}
          />
        )}
        <DivedActions
          tripDive={tripDive}
          scope={scope}
          onRestart={() => setEdits(plannedForm(tripDive))}
          onSave={store}
        />
      </View>
    </EditorSheet>
  );
};
