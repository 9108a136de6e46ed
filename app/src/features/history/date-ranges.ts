import { addDays, type LocalDate } from '@pos/contract/dates';
import type { Period } from '@pos/contract/schemas/reports';
import { getStartOfMonth } from '../day-close/periods';

export const DATE_PRESETS = ['all', 'today', 'yesterday', 'week', 'month'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

export function getPresetRange(preset: DatePreset, today: LocalDate): Partial<Period> {
  const yesterday = addDays(today, -1);
  const ranges = {
    all: { from: undefined, to: undefined },
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    week: { from: addDays(today, -6), to: today },
    // Open-ended, so that it differs from the other presets on the 1st and the 7th.
    month: { from: getStartOfMonth(today), to: undefined },
  };
  return ranges[preset];
}

/** Returns undefined for a range that was picked on the calendar. */
export function findPreset(
  { from, to }: Partial<Period>,
  today: LocalDate,
): DatePreset | undefined {
  return DATE_PRESETS.find((preset) => {
    const range = getPresetRange(preset, today);
    return range.from === from && range.to === to;
  });
}
