import { createContext } from 'react';

export const InViewContext = createContext(true);
