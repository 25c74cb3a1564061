import {View} from 'react-native';
import type {WhatIf} from '../../engine';
import {layout} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {Notes} from '../plan/Notes';
import {SideBySideTables} from '../sidebyside';
import {SafetyBand} from './Banner';
import {contingencyTables} from './contingencies';
import {slateFacts, type Subject} from './facts';
import {Cautions, Gases, Headline, SmallPrint, spacing} from './parts';

/** What one diver takes under water: the pressures to watch, and the plan beside its contingencies. */
export const Slate = ({
  subject,
  cases,
}: {
  subject: Subject;
  cases: WhatIf[];
}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const facts = slateFacts(locale, subject);
  return (
    <>
      <View style={spacing.body}>
        <View>
          <Text kind="title" tone="text">
            {facts.name}
          </Text>
          <Text kind="small">{facts.date + f.dot + facts.subtitle}</Text>
        </View>
        <Headline figures={facts.figures} />
        <Gases gases={facts.gases} />
        <Notes messages={facts.messages} />
        {contingencyTables(locale, subject, cases).map(
          ({title, columns}, index) => (
            <View key={title} style={layout.tightStack}>
              {index > 0 && <Text kind="heading">{title}</Text>}
              <SideBySideTables label={title} columns={columns} />
              {index === 0 && (
                <Text kind="caption" tone="muted">
                  {t('sideBySide.key')}
                </Text>
              )}
            </View>
          ),
        )}
        <Cautions cautions={facts.cautions} />
        <SmallPrint {...facts} settings={[...facts.pairs, ...facts.settings]} />
      </View>
      <SafetyBand />
    </>
  );
};
