import {shortestInterval} from '../../engine';
import {afterInterval} from '../../models/dive';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import type {Editing} from '../planner/editing';
import {CappedAnswer} from './CappedAnswer';

export const ShortestInterval = ({change}: Editing) => {
  const {t, f} = useLocale();
  return (
    <>
      <Text kind="small" tone="muted">
        {t('shortest.about')}
      </Text>
      <CappedAnswer label={t('shortest.cap')} solve={shortestInterval}>
        {surfaceIntervalMin =>
          surfaceIntervalMin === null ? (
            <Note
              kind="caution"
              title={t('shortest.none')}
              text={t('shortest.noneText')}
            />
          ) : (
            <Button
              look="primary"
              label={t('common.use', {value: f.interval(surfaceIntervalMin)})}
              onPress={() => change({start: afterInterval(surfaceIntervalMin)})}
            />
          )
        }
      </CappedAnswer>
    </>
  );
};
