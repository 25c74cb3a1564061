import {useState} from 'react';
import {View} from 'react-native';
import {
  adopting,
  type Lineup,
  MAX_VARIANTS,
  pinning,
  planAt,
  type PlannedDive,
  withVariant,
} from '../../engine';
import type {Dive} from '../../models/dive';
import {useDivers} from '../../state/library';
import {useLineup} from '../../state/lineup';
import {useDiveIds, useEditDive} from '../../state/open-dive';
import {OverlaidProfiles} from '../chart/OverlaidProfiles';
import {Button} from '../generic/Button';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import {Terms} from '../generic/Terms';
import {Text} from '../generic/Text';
import {useRoutes} from '../routes';
import {SideBySide} from '../sidebyside';
import {titleFor} from '../whatif/case-text';
import {GradientChips} from './GradientChips';
import {comparisonOf} from './text';
import {VariantRow} from './VariantRow';

interface Props {
  tripDive: PlannedDive;
  member: number;
}

export const Variants = ({tripDive, member}: Props) => {
  const {dive} = tripDive;
  const locale = useLocale();
  const {t} = locale;
  const navigation = useRoutes();
  const ids = useDiveIds();
  const divers = useDivers();
  const edit = useEditDive();
  const {lineup, setLineup} = useLineup(dive);
  const [undo, setUndo] = useState<{
    label: string;
    lineup: Lineup;
    dive: Dive;
  }>();

  const variants = lineup.map(variant =>
    variant ? planAt(tripDive, withVariant(dive, variant)) : tripDive,
  );
  const {diverId} = dive.team[member];
  const {columns, totals} = comparisonOf(locale, divers, variants, diverId);
  const isFull = lineup.length >= MAX_VARIANTS;

  const change = (next: Lineup, nextDive = dive, label?: string) => {
    setUndo(label ? {label, lineup, dive} : undefined);
    setLineup(next);
    if (nextDive !== dive) {
      edit(() => nextDive);
    }
  };
  const pin = () => {
    change(pinning(lineup, dive));
    navigation.goBack();
  };
  const print = () =>
    navigation.navigate('Print', {
      ...ids,
      member,
      variants: lineup.length > 1 ? variants.map(each => each.dive) : undefined,
    });

  return (
    <Screen
      undo={
        undo
          ? {
              label: undo.label,
              onUndo: () => change(undo.lineup, undo.dive),
              onDismiss: () => setUndo(undefined),
            }
          : null
      }
      footer={
        <>
          <Button label={t('compare.add')} disabled={isFull} onPress={pin} />
          <Button look="primary" label={t('pdf.open')} onPress={print} />
        </>
      }>
      <FormScroll>
        <Text kind="title">
          {titleFor(locale, t('compare.title'), divers, dive, member)}
        </Text>
        <OverlaidProfiles
          profiles={columns}
          filled={lineup.indexOf(null)}
          height={128}
        />
        {lineup.length > 1 && (
          <View>
            {columns.map(({name}, index) => (
              <VariantRow
                key={name}
                index={index}
                name={name}
                isInUse={lineup[index] === null}
                onUse={() =>
                  change(
                    adopting(lineup, dive, index),
                    variants[index].dive,
                    t('compare.adopted', {name}),
                  )
                }
                onRemove={() =>
                  change(
                    lineup.filter((_, other) => other !== index),
                    dive,
                    t('common.deleted', {name}),
                  )
                }
              />
            ))}
          </View>
        )}
        {!isFull && (
          <GradientChips
            dive={dive}
            member={member}
            lineup={lineup}
            onAdd={variant => change([...lineup, variant])}
          />
        )}
        <SideBySide
          label={t('compare.title')}
          columns={columns}
          totals={totals}
        />
        <Text kind="small" tone="muted">
          {[
            t('sideBySide.key'),
            t('compare.gasKey'),
            t(isFull ? 'compare.full' : 'compare.about'),
          ].join(' ')}
        </Text>
        <Terms />
      </FormScroll>
    </Screen>
  );
};
