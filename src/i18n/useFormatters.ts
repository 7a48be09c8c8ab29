import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { DueDelay } from '../domain/review/dueTime';
import type { Level } from '../domain/words/level';
import { joinDetails } from './joinDetails';
import { LEVEL_NAMES } from './labels';

const DATE_FORMATS = {
  day: { month: 'short', day: 'numeric' },
  fullDate: { year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

interface Formatters {
  formatNumber: (value: number) => string;
  formatPercent: (ratio: number) => string;
  formatRate: (rate: number) => string;
  formatDate: (date: Date, format: keyof typeof DATE_FORMATS) => string;
  formatLevel: (level: Level) => string;
  formatDuration: (totalSeconds: number) => string;
  formatDueDelay: (delay: DueDelay) => string;
}

export function useFormatters(): Formatters {
  const { i18n, t } = useLingui();

  function formatDuration(totalSeconds: number): string {
    const minutes = Math.floor(totalSeconds / 60);
    const seconds = totalSeconds % 60;
    return minutes === 0 ? t`${seconds} s` : t`${minutes} min ${seconds} s`;
  }

  function formatDueDelay({ unit, count }: DueDelay): string {
    switch (unit) {
      case 'now':
        return t`now`;
      case 'minute':
        return t`in ${count} min`;
      case 'day':
        return count === 1
          ? t`tomorrow`
          : t`${plural(count, { one: 'in # day', other: 'in # days' })}`;
      case 'month':
        return t`${plural(count, { one: 'in # month', other: 'in # months' })}`;
      case 'year':
        return t`${plural(count, { one: 'in # year', other: 'in # years' })}`;
    }
  }

  return {
    formatNumber: (value) => i18n.number(value),
    formatPercent: (ratio) => i18n.number(ratio, { style: 'percent' }),
    formatRate: (rate) => `${i18n.number(rate, { minimumFractionDigits: 1 })}×`,
    formatDate: (date, format) =>
      new Intl.DateTimeFormat(i18n.locale, DATE_FORMATS[format]).format(date),
    formatLevel: (level) => joinDetails(level, t(LEVEL_NAMES[level])),
    formatDuration,
    formatDueDelay,
  };
}
