import {useState} from 'react';
import {View} from 'react-native';
import {Icon} from '../../assets/icons';
import {DAY_MIN, dayOfMonth, monthStart, weekStart} from '../../models/clock';
import {layout} from '../../stylesheets/layout';
import {RADIUS, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {IconButton} from './Button';
import {Field, type FieldProps, useFieldStyles} from './Field';
import {useLocale} from './locale';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnounceChange} from './useAnnounce';

interface Props {
  /** A midnight on the site's clock. */
  value: number;
  onChange(midnightMin: number): void;
}

const daysFrom = (firstMin: number, count: number) =>
  Array.from({length: count}, (_, day) => firstMin + day * DAY_MIN);

const Calendar = ({value, onChange}: Props) => {
  const styles = useStyles();
  const {t, f} = useLocale();
  const [monthMin, setMonthMin] = useState(monthStart(value));
  useAnnounceChange(f.month(monthMin));
  const firstMin = weekStart(monthMin);
  const days = daysFrom(
    firstMin,
    (monthStart(monthMin, 1) - firstMin) / DAY_MIN,
  );
  return (
    <View style={styles.calendar}>
      <View style={layout.row}>
        <IconButton
          icon="back"
          label={t('common.previousMonth')}
          onPress={() => setMonthMin(monthStart(monthMin, -1))}
        />
        <Text bold style={[layout.fill, layout.centred]}>
          {f.month(monthMin)}
        </Text>
        <IconButton
          icon="forward"
          label={t('common.nextMonth')}
          onPress={() => setMonthMin(monthStart(monthMin, 1))}
        />
      </View>
      <View style={styles.grid}>
        {daysFrom(firstMin, 7).map(day => (
          <Text
            key={`name${day}`}
            kind="small"
            tone="label"
            aria-hidden
            maxFontSizeMultiplier={1.2}
            style={[styles.column, layout.centred]}>
            {f.weekday(day)}
          </Text>
        ))}
        {days.map(day =>
          day < monthMin ? (
            <View key={day} style={styles.column} />
          ) : (
            <Touchable
              key={day}
              role="radio"
              aria-checked={day === value}
              aria-label={f.date(day)}
              style={[
                styles.column,
                styles.day,
                day === value && styles.chosen,
              ]}
              onPress={() => onChange(day)}>
              <Text
                bold={day === value}
                tone={day === value ? 'onBrand' : 'text'}>
                {f.number(dayOfMonth(day))}
              </Text>
            </Touchable>
          ),
        )}
      </View>
    </View>
  );
};

/** A field whose value is changed somewhere that a tap opens. */
export const OpenerField = ({
  text,
  onPress,
  ...field
}: FieldProps & {text: string; onPress(): void}) => {
  const {box, inset} = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${text}`}
        style={[box, inset]}
        onPress={onPress}>
        <Text style={layout.fill}>{text}</Text>
        <Icon name="down" tone="text" size={16} />
      </Touchable>
    </Field>
  );
};

export const DateField = ({
  label,
  value,
  onChange,
}: Props & {label: string}) => {
  const {f} = useLocale();
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <OpenerField
        label={label}
        text={f.date(value)}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Calendar
          value={value}
          onChange={day => {
            setOpen(false);
            onChange(day);
          }}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  // Borrows from the gutters, so that seven days fit 44 points each at 320.
  calendar: {marginHorizontal: -12},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {width: '14.28%'},
  day: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  chosen: {backgroundColor: colors.brand},
}));
