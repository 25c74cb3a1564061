// Hermes has no crypto.getRandomValues, and these ids guard nothing.
import {nanoid} from 'nanoid/non-secure';

export const newId = (): string => nanoid();
