import type {PropsWithChildren} from 'react';
import {layout} from '../../stylesheets/layout';
import {Button} from '../generic/Button';
import {Empty} from '../generic/Empty';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';

interface Props {
  about: 'safety' | 'openFailed' | 'crash';
  onPress(): void;
}

/** A whole screen with one thing to read and one way on. */
export const Interruption = ({
  about,
  onPress,
  children,
}: PropsWithChildren<Props>) => {
  const {t} = useLocale();
  return (
    <Screen
      left={null}
      undo={null}
      footer={
        <Button look="primary" label={t(`${about}.action`)} onPress={onPress} />
      }>
      <FormScroll tabIndex={0}>
        <Empty
          kind="title"
          title={t(`${about}.title`)}
          text={t(`${about}.text`)}
        />
        <Text style={layout.centred}>{t(`${about}.more`)}</Text>
        {children}
      </FormScroll>
    </Screen>
  );
};
