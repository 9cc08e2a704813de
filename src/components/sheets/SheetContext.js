import { createContext } from 'react';

/** `{topSheetId, addSheet}`: `addSheet(id)` puts a sheet on top and returns the function that removes it. */
export const SheetStackContext = createContext(null);

/** `{isOnTop, requestClose, setHasUnsavedInput}` of the sheet around a component, or null on a screen. */
export const SheetContext = createContext(null);
