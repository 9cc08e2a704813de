import { use, useEffect, useId } from 'react';

import { SheetContext } from '../sheets/SheetContext';

const dirtyFormIds = new Set();

/** Tells whether any form holds input that leaving the workspace would lose. */
export const hasUnsavedInput = () => dirtyFormIds.size > 0;

/** While `isDirty` is true, `hasUnsavedInput` is too, and the sheet around the caller asks before it closes. */
export function useReportUnsavedInput(isDirty) {
  const formId = useId();
  const setSheetHasUnsavedInput = use(SheetContext)?.setHasUnsavedInput;

  useEffect(() => {
    if (!isDirty) {
      return undefined;
    }
    dirtyFormIds.add(formId);
    setSheetHasUnsavedInput?.(true);
    return () => {
      dirtyFormIds.delete(formId);
      setSheetHasUnsavedInput?.(false);
    };
  }, [formId, isDirty, setSheetHasUnsavedInput]);
}
