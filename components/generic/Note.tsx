import {memo, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Icon} from '../../assets/icons';
import {layout} from '../../stylesheets/layout';
import {RADIUS} from '../../stylesheets/metrics';
import {themedStyles, useTheme} from '../../stylesheets/theme';
import {ArrivalShield} from './TapGuard';
import {Text} from './Text';
import {useAnnounce} from './useAnnounce';

const LOOKS = {
  danger: {icon: 'danger', tone: 'danger'},
  caution: {icon: 'caution', tone: 'caution'},
  good: {icon: 'check', tone: 'good'},
  info: {icon: 'info', tone: 'label'},
} as const;

export interface Message {
  kind: keyof typeof LOOKS;
  title?: string;
  text?: string;
}

type Props = PropsWithChildren<Message & {announce?: boolean}>;

/** Each kind has its own sign as well as its own colour. */
export const Note = memo(({kind, title, text, announce, children}: Props) => {
  const styles = useStyles();
  const {colors} = useTheme();
  useAnnounce(announce ? title ?? text : undefined);
  const {icon, tone} = LOOKS[kind];
  return (
    <View
      role={announce ? 'alert' : undefined}
      style={[
        styles.note,
        kind === 'info' ? styles.info : {borderColor: colors[tone]},
      ]}>
      <View style={styles.icon}>
        <Icon name={icon} tone={tone} size={18} />
      </View>
      <View style={layout.fill}>
        {title !== undefined && (
          <Text kind="small" bold tone={tone}>
            {title}
          </Text>
        )}
        {text !== undefined && <Text kind="small">{text}</Text>}
        {children && (
          <View>
            {children}
            <ArrivalShield />
          </View>
        )}
      </View>
    </View>
  );
});

/** A note cut down to its sign and title, for rows. */
export const Flag = memo(({kind, title}: Message) => {
  const styles = useStyles();
  const {icon, tone} = LOOKS[kind];
  return (
    <View style={styles.flag}>
      <View style={styles.icon}>
        <Icon name={icon} tone={tone} size={16} />
      </View>
      <Text kind="small" bold tone={tone} style={layout.shrink}>
        {title}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  note: {
    flexDirection: 'row',
    gap: 8,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  info: {backgroundColor: colors.badge, borderColor: colors.badge},
  flag: {flexDirection: 'row', gap: 4},
  icon: {height: 20, justifyContent: 'center'},
}));
