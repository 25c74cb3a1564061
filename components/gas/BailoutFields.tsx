import {RANGES} from '../../models/limits';
import type {Rebreather} from '../../models/rebreather';
import {gradientProblems} from '../../models/rules';
import {Check} from '../generic/Choice';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {errorsOf} from '../generic/problems';

interface Props {
  value: Rebreather;
  /** The dive's, from which bailout's own start. */
  gradients: {gfLow: number; gfHigh: number};
  onChange(change: Partial<Rebreather>): void;
}

const GRADIENTS = ['gfLow', 'gfHigh'] as const;

export const BailoutFields = ({
  value,
  gradients: {gfLow, gfHigh},
  onChange,
}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const own = value.bailoutGf;
  return (
    <>
      <Check
        label={t('loop.diluentIsBailout')}
        value={value.isDiluentBailout}
        onChange={isDiluentBailout => onChange({isDiluentBailout})}
      />
      <NumberField
        label={t('loop.sacBailout')}
        hint={t('loop.sacBailoutHint')}
        range={RANGES.sac}
        value={value.sacBailout}
        onChange={sacBailout => onChange({sacBailout})}
      />
      <Check
        label={t('loop.ownGradients')}
        value={own !== null}
        onChange={isOwn =>
          onChange({bailoutGf: isOwn ? {gfLow, gfHigh} : null})
        }
      />
      {own && (
        <Fields>
          {GRADIENTS.map(key => (
            <NumberField
              key={key}
              label={t(`fields.${key}`)}
              group={t('loop.bailout')}
              range={RANGES.gf}
              value={own[key]}
              error={errorsOf(locale, gradientProblems(own))(key)}
              onChange={gf => onChange({bailoutGf: {...own, [key]: gf}})}
            />
          ))}
        </Fields>
      )}
    </>
  );
};
