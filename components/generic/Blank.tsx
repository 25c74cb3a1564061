import {createContext, useContext} from 'react';

/**
 * Hands figures straight to the blanks that they fill. An edit then changes only
 * text, and the views and styles around it are not rendered again.
 */
export const Blanks = createContext<readonly string[]>([]);

export const Blank = ({at = 0}: {at?: number}) => useContext(Blanks)[at];
