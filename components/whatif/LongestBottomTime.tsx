import {concernsOf, longestBottomTime} from '../../engine';
import {withLevel} from '../../models/levels';
import {useDivers} from '../../state/library';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Flag, Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {diverName} from '../plan/names';
import type {Editing} from '../planner/editing';
import {CappedAnswer} from './CappedAnswer';

export const LongestBottomTime = ({dive, change}: Editing) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  return (
    <>
      <Text kind="small" tone="muted">
        {t(dive.levels.length > 1 ? 'longest.aboutLevels' : 'longest.about')}
      </Text>
      <CappedAnswer label={t('longest.cap')} solve={longestBottomTime}>
        {({bottomTimeMin, limit, diverId}, tripDive) => {
          const who =
            dive.team.length > 1
              ? ` (${diverName(locale, divers, diverId)})`
              : '';
          const cause = t('longest.limitedBy', {
            limit: t(`longest.${limit}`) + who,
          });
          return bottomTimeMin === null ? (
            <Note kind="danger" title={t('longest.none')} text={cause} />
          ) : (
            <>
              <Text>{cause}</Text>
              {tripDive.results.flatMap(concernsOf).includes('ppO2') && (
                <Flag kind="danger" title={t('concerns.ppO2')} />
              )}
              <Button
                look="primary"
                label={t('common.use', {value: f.timeLimit(bottomTimeMin)})}
                onPress={() =>
                  change(withLevel(dive, 0, {timeMin: bottomTimeMin}))
                }
              />
            </>
          );
        }}
      </CappedAnswer>
    </>
  );
};
