import {longestBottomTime} from '../../engine/explore/longest-bottom-time';
import {concernsOf} from '../../engine/explore/what-if';
import {useDivers} from '../../state/library';
import {Button} from '../generic/Button';
import {Flag, Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {diverName} from '../plan/names';
import type {Editing} from '../planner/editing';
import {CappedAnswer} from './CappedAnswer';

export const LongestBottomTime = ({dive, change}: Editing) => {
  const words = useWords();
  const {t, f} = words;
  const divers = useDivers();
  return (
    <>
      <Text kind="small" tone="muted">
        {t(dive.levels.length ? 'longest.aboutLevels' : 'longest.about')}
      </Text>
      <CappedAnswer label={t('longest.cap')} solve={longestBottomTime}>
        {({bottomTimeMin, limit, diverId}, leg) => {
          const who = dive.buddies.length
            ? ` (${diverName(words, divers, diverId)})`
            : '';
          const cause = t('longest.limitedBy', {
            limit: t(`longest.${limit}`) + who,
          });
          return bottomTimeMin === null ? (
            <Note kind="danger" title={t('longest.none')} text={cause} />
          ) : (
            <>
              <Text>{cause}</Text>
              {leg.results.flatMap(concernsOf).includes('ppO2') && (
                <Flag kind="danger" title={t('concerns.ppO2')} />
              )}
              <Button
                look="primary"
                label={t('common.use', {value: f.timeLimit(bottomTimeMin)})}
                onPress={() => change({bottomTimeMin})}
              />
            </>
          );
        }}
      </CappedAnswer>
    </>
  );
};
