import { useState } from 'react';

import {
  MAX_LEAD_COUNT,
  MAX_LEAD_DAYS,
  normalizeLeadDays,
  parseLeadDays,
  SUGGESTED_LEAD_DAYS,
} from './lead-days';

export function useLeadTimesForm(savedLeadDays: number[]) {
  const [leadDays, setLeadDays] = useState(savedLeadDays);
  const [customText, setCustomText] = useState('');
  const [customError, setCustomError] = useState<string>();

  /** Adds the typed number, if any. Returns the resulting lead days, or null if it is refused. */
  function addCustomLead(): number[] | null {
    if (customText.trim() === '') return leadDays;
    const customLead = parseLeadDays(customText);
    if (customLead === null) {
      setCustomError(`Use whole days from 0 to ${MAX_LEAD_DAYS}.`);
      return null;
    }
    const nextLeadDays = normalizeLeadDays([...leadDays, customLead]);
    if (nextLeadDays.length > MAX_LEAD_COUNT) {
      setCustomError('You have five lead times. Remove one first.');
      return null;
    }
    setLeadDays(nextLeadDays);
    setCustomText('');
    return nextLeadDays;
  }

  return {
    leadDays,
    options: normalizeLeadDays([...SUGGESTED_LEAD_DAYS, ...savedLeadDays, ...leadDays]),
    isFull: leadDays.length >= MAX_LEAD_COUNT,
    isDirty: customText !== '' || leadDays.join() !== savedLeadDays.join(),
    customText,
    customError,
    addCustomLead,
    changeCustomText(text: string) {
      setCustomText(text);
      setCustomError(undefined);
    },
    toggleLead(lead: number) {
      const otherLeadDays = leadDays.filter((value) => value !== lead);
      setLeadDays(leadDays.includes(lead) ? otherLeadDays : normalizeLeadDays([...leadDays, lead]));
      setCustomError(undefined);
    },
  };
}
