import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type CalendarDate, getMsUntilMidnight, getToday } from './dates';

/** Returns the device's date, and renders again when that date changes. */
export function useToday(): CalendarDate {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    let timer = setTimeout(updateToday, getMsUntilMidnight());

    function updateToday() {
      setToday(getToday());
      clearTimeout(timer);
      timer = setTimeout(updateToday, getMsUntilMidnight());
    }

    // Timers are suspended in the background, and the time zone can change there.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') updateToday();
    });

    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
