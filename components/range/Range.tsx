import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {
  defaultSteps,
  type PlannedDive,
  type RangeTable,
  rangeTable,
} from '../../engine';
import {isInRange, RANGES} from '../../models/limits';
import {useDivers} from '../../state/library';
import {useDiveIds, useEditDive} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {Button} from '../generic/Button';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {NumberFields} from '../generic/NumberFields';
import {Screen} from '../generic/Screen';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {useRoutes} from '../routes';
import {Answer} from '../whatif/Answer';
import {titleFor} from '../whatif/case-text';
import {CasePlan} from '../whatif/CasePlan';
import {RangeGrid} from './RangeGrid';
import {rangeKey, rangeText} from './text';

const STEP_RANGES = {
  depthStepM: RANGES.extraDepthM,
  timeStepMin: RANGES.extraMin,
};

interface Props {
  tripDive: PlannedDive;
  member: number;
}

const Cells = ({tripDive, member, table}: Props & {table: RangeTable}) => {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useRoutes();
  const divers = useDivers();
  const edit = useEditDive();
  const [open, setOpen] = useState<{name: string; tripDive: PlannedDive}>();
  const {times, rows, dangers} = rangeText(
    locale,
    divers,
    tripDive,
    member,
    table,
  );
  const adopt = (name: string, {dive: {levels}}: PlannedDive) => {
    setOpen(undefined);
    edit(dive => ({...dive, levels}), t('compare.adopted', {name}));
    navigation.goBack();
  };
  return (
    <View style={layout.tightStack}>
      <RangeGrid
        times={times}
        rows={rows}
        onOpen={(name, cell) => setOpen({name, tripDive: cell})}
      />
      {dangers.map(line => (
        <Flag key={line} kind="danger" title={line} />
      ))}
      {open && (
        <Sheet
          title={open.name}
          onClose={() => setOpen(undefined)}
          footer={
            open.tripDive !== tripDive && (
              <Button
                label={t('common.use', {value: open.name})}
                onPress={() => adopt(open.name, open.tripDive)}
              />
            )
          }>
          <CasePlan tripDive={open.tripDive} member={member} />
        </Sheet>
      )}
    </View>
  );
};

export const Range = ({tripDive, member}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useRoutes();
  const ids = useDiveIds();
  const divers = useDivers();
  const [steps, setSteps] = useState(defaultSteps(tripDive.dive));
  const isValid =
    isInRange(steps.depthStepM, STEP_RANGES.depthStepM) &&
    isInRange(steps.timeStepMin, STEP_RANGES.timeStepMin);
  const question = useCallback(
    (planned: PlannedDive) => rangeTable(planned, steps),
    [steps],
  );
  return (
    <Screen
      undo={null}
      footer={
        <Button
          look="primary"
          label={t('pdf.open')}
          disabled={!isValid}
          onPress={() => navigation.navigate('Print', {...ids, member, steps})}
        />
      }>
      <FormScroll>
        <Text kind="title">
          {titleFor(locale, t('range.title'), divers, tripDive.dive, member)}
        </Text>
        <NumberFields
          ranges={STEP_RANGES}
          value={steps}
          onChange={change => setSteps({...steps, ...change})}
        />
        <Answer question={isValid ? question : null}>
          {(table, planned) => (
            <Cells tripDive={planned} member={member} table={table} />
          )}
        </Answer>
        <Text kind="small" tone="muted">
          {`${rangeKey(locale, divers, tripDive.dive, member)} ${t(
            'range.hint',
          )}`}
        </Text>
      </FormScroll>
    </Screen>
  );
};
