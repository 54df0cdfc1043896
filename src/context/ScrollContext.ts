import { createContext } from 'react';

/** Lets a scroll view tell its Screen whether content has moved under the header. */
export const ScrollContext = createContext<((isScrolled: boolean) => void) | null>(null);
