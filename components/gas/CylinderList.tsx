import {useState} from 'react';
import {View} from 'react-native';
import type {CarriedCylinder} from '../../models/gas';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {AddCylinder} from './AddCylinder';
import {CylinderFields} from './CylinderFields';
import {CylinderFold} from './CylinderFold';
import type {GasUse} from './gas-setting';

interface Props {
  cylinders: CarriedCylinder[];
  /** A bottom gas's first is the back gas, and the rest are its stages. More diluent is bailout. */
  use: GasUse;
  asksFill: boolean;
  onChange(cylinders: CarriedCylinder[]): void;
}

/** All that hold one mix. A diver with a single cylinder sees only a link to the rest. */
export const CylinderList = ({cylinders, use, asksFill, onChange}: Props) => {
  const {t} = useLocale();
  const isBottomGas = use === 'bottom';
  const count = cylinders.length;
  const [wantsMore, setWantsMore] = useState(false);
  // Cylinders have no ids, so all are mounted anew when their places change.
  const [folds, setFolds] = useState({key: 0, openIndex: 0});
  const showsMore = wantsMore || count > 1 || cylinders[0].rig !== 'single';
  const change = (next: CarriedCylinder[]) => {
    setWantsMore(showsMore);
    onChange(next);
  };
  const rearrange = (next: CarriedCylinder[], openIndex = -1) => {
    setFolds({key: folds.key + 1, openIndex});
    change(next);
  };
  const moveUp = (index: number) => {
    const next = [...cylinders];
    next.splice(index - 1, 2, cylinders[index], cylinders[index - 1]);
    rearrange(next);
  };
  const firstMovable = use === 'deco' ? 0 : 1;

  const titleOf = (index: number) => {
    if (!isBottomGas) {
      return t('cylinder.numbered', {number: index + 1});
    }
    return index ? t('cylinder.stage', {number: index}) : t('cylinder.back');
  };
  const fieldsOf = (index: number) => (
    <CylinderFields
      value={cylinders[index]}
      group={count > 1 ? titleOf(index) : undefined}
      asksRig={showsMore}
      asksFill={asksFill}
      isStage={isBottomGas && index > 0}
      onChange={next =>
        change(cylinders.map((each, i) => (i === index ? next : each)))
      }
    />
  );

  return (
    <>
      {count === 1 ? (
        fieldsOf(0)
      ) : (
        <View key={folds.key}>
          {cylinders.map((cylinder, index) => (
            <CylinderFold
              key={index}
              title={titleOf(index)}
              cylinders={[cylinder]}
              startsOpen={index === folds.openIndex}>
              {fieldsOf(index)}
              {index > firstMovable && (
                <LinkButton
                  icon="up"
                  label={t('cylinder.moveUp', {name: titleOf(index - 1)})}
                  onPress={() => moveUp(index)}
                />
              )}
              {index >= firstMovable && (
                <LinkButton
                  icon="trash"
                  tone="danger"
                  label={t('cylinder.remove', {name: titleOf(index)})}
                  onPress={() =>
                    rearrange(cylinders.filter((_, i) => i !== index))
                  }
                />
              )}
            </CylinderFold>
          ))}
          {use !== 'diluent' && (
            <Text kind="small" tone="muted">
              {t(isBottomGas ? 'cylinder.stageOrder' : 'cylinder.order')}
            </Text>
          )}
        </View>
      )}
      {use !== 'diluent' &&
        (showsMore ? (
          <AddCylinder
            cylinders={cylinders}
            isStage={isBottomGas}
            onAdd={cylinder => rearrange([...cylinders, cylinder], count)}
          />
        ) : (
          <LinkButton
            icon="cylinder"
            label={t(isBottomGas ? 'cylinder.moreBottom' : 'cylinder.more')}
            onPress={() => setWantsMore(true)}
          />
        ))}
    </>
  );
};
