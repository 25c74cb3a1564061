import {type PropsWithChildren, type ReactNode, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {isOnTeam} from '../../models/team';
import {
  type Draft,
  useDiveIds,
  useEditDive,
  useShowDiver,
} from '../../state/open-dive';
import {IconButton} from '../generic/Button';
import {type Form, FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {Screen} from '../generic/Screen';
import {Terms} from '../generic/Terms';
import {useLatest} from '../generic/useLatest';
import {useRoutes} from '../routes';
import {ProfileShortcuts} from '../team/ProfileShortcuts';
import {Explore} from '../whatif';
import {useEditing} from './editing';
import {faultOf, isSheet, type SheetName} from './fault';
import {Foot} from './Foot';
import {GasChips} from './GasChips';
import {LevelsSheet} from './LevelsSheet';
import {MainFields, ShownDiver} from './MainFields';
import {NameSheet} from './NameSheet';
import {OpenerLine} from './OpenerLine';
import {OptionsSheet} from './OptionsSheet';
import {Results} from './Results';

/** From here on, there is room to keep a team's chips in view with the numbers. */
const PINS_TEAM_FROM_HEIGHT = 760;

const SHEETS = {name: NameSheet, levels: LevelsSheet, options: OptionsSheet};

const OpenSheet = ({name, onClose}: {name: SheetName; onClose(): void}) => {
  const editing = useEditing();
  const Sheet = SHEETS[name];
  return editing && <Sheet editing={editing} onClose={onClose} />;
};

const ExploreRows = () => {
  const editing = useEditing();
  return editing && <Explore {...editing} />;
};

interface Props {
  draft: Draft;
  /** The title, and what says where and when the dive is made. */
  header: ReactNode;
  /** The foot's main button. */
  action: ReactNode;
  /** A further row under the results. */
  row?: ReactNode;
  notice?: Message;
}

/** The instrument that a trip's dive and the quick plan share. Children are their sheets. */
export const Planner = ({
  draft: {dive, isValid, member, undo},
  header,
  action,
  row,
  notice,
  children,
}: PropsWithChildren<Props>) => {
  const {t} = useLocale();
  const navigation = useRoutes();
  const ids = useDiveIds();
  const edit = useEditDive();
  const showDiver = useShowDiver();
  const latest = useLatest(dive);
  const [sheet, setSheet] = useState<SheetName>();
  const {height, fontScale} = useWindowDimensions();
  const pinsTeam = height / fontScale >= PINS_TEAM_FROM_HEIGHT;
  const form = useRef<Form>(null);
  const inputs = useRef<View>(null);
  const warnings = useRef<View>(null);

  const showFault = () => {
    const {part, diverId} = faultOf(latest.current);
    if (diverId && isOnTeam(latest.current, diverId)) {
      showDiver(diverId);
    }
    if (isSheet(part)) {
      setSheet(part);
    } else {
      form.current?.showErrorOr(inputs.current);
    }
  };
  const showWarnings = () => form.current?.showErrorOr(warnings.current);

  return (
    <Screen
      right={
        <IconButton
          icon="export"
          tone="onBrand"
          label={t('export.title')}
          disabled={!isValid}
          onPress={() =>
            navigation.navigate('Export', {...ids, scope: 'dive', member})
          }
        />
      }
      undo={
        undo && {
          label: undo.label,
          onUndo: () => edit(() => undo.before),
          onDismiss: () => edit(same => same),
        }
      }
      notice={notice}
      footer={
        <Foot member={member} onPress={isValid ? showWarnings : showFault}>
          {action}
        </Foot>
      }>
      <FormScroll
        ref={form}
        header={
          <View style={styles.header}>
            {header}
            {!pinsTeam && <ShownDiver />}
          </View>
        }
        pinned={
          <>
            {pinsTeam && <ShownDiver />}
            <MainFields />
          </>
        }
        bodyStyle={styles.body}>
        <View ref={inputs} collapsable={false}>
          <GasChips />
          <OpenerLine onOpen={setSheet} />
        </View>
        <Results
          member={member}
          warningsRef={warnings}
          onShowFault={showFault}
        />
        <ProfileShortcuts />
        <View>
          <ExploreRows />
          {row}
          <Terms />
        </View>
      </FormScroll>
      {sheet && <OpenSheet name={sheet} onClose={() => setSheet(undefined)} />}
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {gap: 4, paddingTop: 4},
  body: {gap: 6},
});
