import {useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {whatIfs} from '../../engine';
import {isoDate} from '../../models/clock';
import {useDiveIds} from '../../state/open-dive';
import {useWork} from '../../state/work';
import {layout} from '../../stylesheets/layout';
import {Button} from '../generic/Button';
import {Chip} from '../generic/Chip';
import {Choice} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {Calculating} from '../generic/Pending';
import {Screen} from '../generic/Screen';
import {DiverChips} from '../plan/DiverChips';
import {diveName, diverName} from '../plan/names';
import {useRoutes} from '../routes';
import {Card} from './Card';
import type {Subject} from './facts';
import {Picture} from './Picture';
import {cardText, slateText} from './plain-text';
import {Slate} from './Slate';
import {useSharing} from './useSharing';

const CARDS = ['plan', 'slate'] as const;
/** Chat apps shrink a taller picture until it cannot be read. */
const CARD_HEIGHT_PX = 3000;

interface Props {
  subject: Subject;
  first: (typeof CARDS)[number];
  /** Left out where not everyone has a plan to show. */
  onMember?(member: number): void;
}

export const Preview = ({subject, first, onMember}: Props) => {
  const {tripDive, member, divers} = subject;
  const locale = useLocale();
  const {t} = locale;
  const routes = useRoutes();
  const ids = useDiveIds();
  const [card, setCard] = useState(first);
  const isSlate = card === 'slate';
  const cases = useWork(
    useMemo(() => () => whatIfs(tripDive, member), [tripDive, member]),
    isSlate,
  );
  const diverIds = tripDive.dive.team.map(kit => kit.diverId);
  const {pictureRef, notice, toPhotos, asText, asImage} = useSharing(
    [
      isoDate(tripDive.startMin),
      diveName(locale, tripDive),
      diverIds.length > 1 ? diverName(locale, divers, diverIds[member]) : '',
      t(`share.${card}`),
    ].join(' '),
    isSlate
      ? cases && (() => slateText(locale, subject, cases))
      : () => cardText(locale, subject),
  );

  return (
    <Screen
      notice={notice}
      footer={
        <>
          <Button {...toPhotos} />
          <Button {...asText} />
          <Button look="primary" {...asImage} />
        </>
      }>
      <ScrollView>
        <View style={layout.padded}>
          <View style={[layout.row, styles.choices]}>
            <View style={layout.fill}>
              <Choice
                label={t('share.card')}
                options={CARDS.map(value => ({
                  value,
                  label: t(`share.${value}`),
                }))}
                value={card}
                onChange={setCard}
              />
            </View>
            <Chip
              label={t('pdf.open')}
              icon="print"
              onPress={() => routes.navigate('Print', {...ids, member})}
            />
          </View>
          {onMember && (
            <DiverChips
              diverIds={diverIds}
              member={member}
              onChange={onMember}
            />
          )}
          {isSlate && !cases && <Calculating />}
        </View>
        <Picture
          key={card + member}
          ref={pictureRef}
          maxHeightPx={isSlate ? undefined : CARD_HEIGHT_PX}>
          {isSlate ? (
            cases && <Slate subject={subject} cases={cases} />
          ) : (
            <Card subject={subject} />
          )}
        </Picture>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({choices: {alignItems: 'flex-end'}});
