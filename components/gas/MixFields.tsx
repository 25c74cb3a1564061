import {useState} from 'react';
import {View} from 'react-native';
import {isHypoxic, modM, n2Pct, narcoticDepthM, type Water} from '../../engine';
import type {GasMix} from '../../models/gas';
import {isInRange, RANGES} from '../../models/limits';
import {mixProblems} from '../../models/rules';
import {STANDARD_MIXES} from '../../models/standards';
import {useSettings} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {Chip} from '../generic/Chip';
import {Choice} from '../generic/Choice';
import {Field, Fields} from '../generic/Field';
import {Figure, Figures} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {NumberField} from '../generic/NumberField';
import {NumberFields} from '../generic/NumberFields';
import {Text} from '../generic/Text';
import {fractionsName} from '../plan/gas-names';

type Blend = Pick<GasMix, 'o2Pct' | 'hePct' | 'role'>;

interface Props {
  mix: Blend;
  roles: Blend['role'][];
  roleHint?: string;
  water: Water;
  onChange(change: Partial<Blend>): void;
  onStandard(mix: Blend): void;
}

/** Fractions and role, with the MOD and END that follow from them. */
export const MixFields = ({
  mix,
  roles,
  roleHint,
  water,
  onChange,
  onStandard,
}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const settings = useSettings();
  // Only previews the MOD: plans use the limits in Settings.
  const [previewBar, setPreviewBar] = useState<number>();
  const settingBar =
    mix.role === 'deco' ? settings.ppO2Deco : settings.ppO2Bottom;
  const limitBar = previewBar ?? settingBar;

  const problems = mixProblems(mix);
  const isValid =
    !problems.length &&
    isInRange(mix.o2Pct, RANGES.o2Pct) &&
    isInRange(mix.hePct, RANGES.hePct);
  const hasMod = isValid && isInRange(limitBar, RANGES.ppO2);
  const deepestM = Math.max(0, modM(mix, limitBar, water.surfaceBar));
  // Without helium the two are one depth, and must not round apart.
  const end = mix.hePct
    ? f.depthFelt(narcoticDepthM(mix, water, deepestM))
    : f.depthLimit(deepestM);

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('gas.standard')}
        style={layout.wrap}>
        {STANDARD_MIXES.map(standard => (
          <Chip
            key={`${standard.o2Pct}/${standard.hePct}`}
            label={fractionsName(locale, standard)}
            chosen={
              standard.o2Pct === mix.o2Pct && standard.hePct === mix.hePct
            }
            onPress={() => onStandard(standard)}
          />
        ))}
      </View>
      <NumberFields
        ranges={{o2Pct: RANGES.o2Pct, hePct: RANGES.hePct}}
        value={mix}
        problems={problems}
        onChange={onChange}
      />
      <Fields>
        <NumberField
          label={t('gas.limit')}
          hint={limitBar === settingBar ? undefined : t('gas.limitHint')}
          range={RANGES.ppO2}
          value={limitBar}
          onChange={setPreviewBar}
        />
        {roles.length > 1 ? (
          <Choice
            label={t('gas.role')}
            hint={roleHint}
            options={roles.map(value => ({value, label: t(`gas.${value}`)}))}
            value={mix.role}
            onChange={role => onChange({role})}
          />
        ) : (
          <Field label={t('gas.role')}>
            <Text bold style={layout.besideInput}>
              {t('gas.bottomGas')}
            </Text>
          </Field>
        )}
      </Fields>
      <Figures badge>
        <Figure
          label={t('gas.n2')}
          value={isValid ? f.share(n2Pct(mix)) : '–'}
        />
        <Figure
          label={t('gas.mod')}
          value={hasMod ? f.depthLimit(deepestM) : '–'}
        />
        <Figure label={t('gas.endAtMod')} value={hasMod ? end : '–'} />
      </Figures>
      {isValid && isHypoxic(mix, water, 0) && (
        <Note kind="caution" text={t('gas.hypoxic')} />
      )}
    </>
  );
};
