import { createContext } from 'react';

export const FLOATING_BUTTON_CLEARANCE = 84;

/** True inside a `Screen` that has a floating button. */
export const HasFloatingButtonContext = createContext(false);
