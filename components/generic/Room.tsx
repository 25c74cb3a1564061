import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../stylesheets/metrics';
import {UNSEEN, useLast} from './unseen';

interface Props {
  /** Shown while there are no children. */
  instead?: ReactNode;
  isBusy?: boolean;
}

/**
 * While it has no children it keeps the last ones, unseen and out of reach. Nothing then
 * moves under the user's finger, and changing views is quicker than building them.
 */
export const Room = ({instead, isBusy, children}: PropsWithChildren<Props>) => {
  const last = useLast(children);
  return (
    <View aria-busy={isBusy} style={styles.room}>
      <View
        testID="room"
        collapsable={false}
        aria-hidden={!children}
        style={[styles.under, !children && UNSEEN]}>
        {last}
      </View>
      {!children && (
        <View collapsable={false} style={styles.over}>
          {instead}
        </View>
      )}
    </View>
  );
};

// Unlike an absolute position, the margin leaves the room as high as the higher of the two.
const styles = StyleSheet.create({
  room: {flexDirection: 'row'},
  under: {width: '100%', gap: GAP},
  over: {width: '100%', marginLeft: '-100%'},
});
