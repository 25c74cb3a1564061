import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRules} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {Buttons} from './Button';
import {BottomEdge} from './keyboard';
import {type Message, Note} from './Note';

/** What stays in view at the bottom: the last action's outcome, and the actions. */
export const Footer = ({
  notice,
  children,
}: PropsWithChildren<{notice?: Message}>) => {
  const rules = useRules();
  return (
    <>
      {(notice || children) && (
        <View style={[rules.above, styles.footer]}>
          {notice && <Note announce {...notice} />}
          {children && <Buttons>{children}</Buttons>}
        </View>
      )}
      <BottomEdge />
    </>
  );
};

const styles = StyleSheet.create({
  footer: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10},
});
