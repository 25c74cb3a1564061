import {type PropsWithChildren, useEffect, useState} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  useWindowDimensions,
} from 'react-native';
import {layout} from '../../stylesheets/layout';

/** A phone on its side is lower than this. */
const LOW_WINDOW = 500;

/** Shrinks to what the keyboard leaves. Edge-to-edge Android does not do so itself. */
export const KeyboardFrame = ({children}: PropsWithChildren) => (
  <KeyboardAvoidingView behavior="padding" style={layout.fill}>
    {children}
  </KeyboardAvoidingView>
);

/** `isCramped`: the keyboard leaves room for only a field and the footer. */
export const useKeyboard = () => {
  const {height} = useWindowDimensions();
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return {isTyping, isCramped: isTyping && height < LOW_WINDOW};
};
