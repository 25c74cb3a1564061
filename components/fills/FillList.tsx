import type {ReactNode} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {GAP, GUTTER} from '../../stylesheets/metrics';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import type {DiveLines, FillFacts} from './fill-text';
import {FillRow} from './FillRow';
import {Totals} from './Totals';

const DiveFills = ({dive}: {dive: DiveLines}) => {
  const {f} = useLocale();
  return (
    <View style={styles.dive}>
      <Text kind="small" bold>
        {dive.name}
        <Text kind="small" tone="muted">
          {f.dot + dive.start}
        </Text>
      </Text>
      {dive.lines.map((line, index) => (
        <FillRow key={index} line={line} />
      ))}
    </View>
  );
};

/** Every cylinder, by diver and then by dive. */
export const FillList = ({
  facts,
  head,
}: {
  facts: FillFacts;
  head: ReactNode;
}) => {
  const {t} = useLocale();
  return (
    <SectionList
      contentContainerStyle={styles.list}
      stickySectionHeadersEnabled={false}
      sections={facts.divers.map(({id, name, dives}) => ({
        key: id,
        name,
        data: dives,
      }))}
      ListHeaderComponent={
        <View style={[layout.stack, styles.dive]}>
          {head}
          <Totals facts={facts} />
          <Text kind="small" tone="muted">
            {t('fills.hint')}
          </Text>
        </View>
      }
      renderSectionHeader={({section}) => (
        <Text kind="heading">{section.name}</Text>
      )}
      renderItem={({item}) => <DiveFills dive={item} />}
      ListFooterComponent={
        <Text kind="small" tone="muted">
          {`${t('fills.about')} ${t('fills.analyse')}`}
        </Text>
      }
    />
  );
};

const styles = StyleSheet.create({
  list: {padding: GUTTER},
  dive: {paddingBottom: GAP},
});
