import {useState} from 'react';
import {View} from 'react-native';
import {type CarriedCylinder, filled} from '../../models/gas';
import {LIMITS} from '../../models/limits';
import {bottomStage} from '../../models/standards';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {CylinderFields} from './CylinderFields';
import {CylinderFold} from './CylinderFold';

interface Props {
  cylinders: CarriedCylinder[];
  /** The first is the back gas, and the rest are its stages. */
  isBottomGas: boolean;
  asksFill: boolean;
  onChange(cylinders: CarriedCylinder[]): void;
}

/** All that hold one mix. A diver with a single cylinder sees only a link to the rest. */
export const CylinderList = ({
  cylinders,
  isBottomGas,
  asksFill,
  onChange,
}: Props) => {
  const {t} = useLocale();
  const count = cylinders.length;
  const [wantsMore, setWantsMore] = useState(false);
  const [openIndex, setOpenIndex] = useState(0);
  const showsMore = wantsMore || count > 1 || cylinders[0].rig !== 'single';
  const change = (next: CarriedCylinder[]) => {
    setWantsMore(showsMore);
    onChange(next);
  };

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
        // Cylinders have no ids, so all are mounted anew when one comes or goes.
        <View key={count}>
          {cylinders.map((cylinder, index) => (
            <CylinderFold
              key={index}
              title={titleOf(index)}
              cylinders={[cylinder]}
              startsOpen={index === openIndex}>
              {fieldsOf(index)}
              {(index > 0 || !isBottomGas) && (
                <LinkButton
                  icon="trash"
                  tone="danger"
                  label={t('cylinder.remove', {name: titleOf(index)})}
                  onPress={() =>
                    change(cylinders.filter((_, i) => i !== index))
                  }
                />
              )}
            </CylinderFold>
          ))}
          <Text kind="small" tone="muted">
            {t(isBottomGas ? 'cylinder.stageOrder' : 'cylinder.order')}
          </Text>
        </View>
      )}
      {showsMore ? (
        <AddCylinder
          cylinders={cylinders}
          isStage={isBottomGas}
          onAdd={cylinder => {
            setOpenIndex(count);
            change([...cylinders, cylinder]);
          }}
        />
      ) : (
        <LinkButton
          icon="cylinder"
          label={t(isBottomGas ? 'cylinder.moreBottom' : 'cylinder.more')}
          onPress={() => setWantsMore(true)}
        />
      )}
    </>
  );
};

interface AddProps {
  cylinders: CarriedCylinder[];
  isStage: boolean;
  onAdd(cylinder: CarriedCylinder): void;
}

const AddCylinder = ({cylinders, isStage, onAdd}: AddProps) => {
  const {t, f} = useLocale();
  const last = cylinders[cylinders.length - 1];
  const isFirstStage = isStage && cylinders.length === 1;
  return (
    cylinders.length < LIMITS.cylindersOfMix && (
      <LinkButton
        icon="plus"
        label={t(isStage ? 'cylinder.addStage' : 'cylinder.add')}
        onPress={() =>
          onAdd(isFirstStage ? filled(bottomStage(f.units)) : last)
        }
      />
    )
  );
};
