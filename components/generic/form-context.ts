import {createContext} from 'react';
import type {View} from 'react-native';

/** What a field tells the form that scrolls it. */
export const FormContext = createContext<{
  /** Returns the way to take the report back. */
  reportError(field: View): () => void;
  reportFocus(): void;
} | null>(null);
