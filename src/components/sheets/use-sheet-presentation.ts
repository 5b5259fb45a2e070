import { useEffect, useState } from 'react';

/** How long the native modal takes to fade out. */
export const SHEET_DISMISSAL_MS = 350;

let closingSheetCount = 0;

/**
 * Returns whether the sheet's modal should be visible. iOS ignores a modal that is presented while
 * another is being dismissed, so a sheet that replaces another waits for the dismissal.
 */
export function useSheetPresentation(isOpen: boolean): boolean {
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!isOpen) return;

    const timer = setTimeout(
      () => setIsPresented(true),
      closingSheetCount > 0 ? SHEET_DISMISSAL_MS : 0,
    );
    return () => {
      clearTimeout(timer);
      setIsPresented(false);
      closingSheetCount += 1;
      setTimeout(() => (closingSheetCount -= 1), SHEET_DISMISSAL_MS);
    };
  }, [isOpen]);

  return isOpen && isPresented;
}
