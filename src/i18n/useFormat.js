import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { convertToCalendarDate } from '../domain/dates';
import { i18n } from './index';

export const INTL_LOCALES = { en: 'en-GB', uk: 'uk-UA', pl: 'pl-PL' };
const COMPACT_UNITS = [
  { name: 'billions', size: 1e9 },
  { name: 'millions', size: 1e6 },
  { name: 'thousands', size: 1e3 },
];

const padTwoDigits = (number) => String(number).padStart(2, '0');

/** 117 → "1:57". */
export function formatHoursAndMinutes(minutes) {
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

/** 2538000 → "0:42:18". */
export function formatElapsedTime(milliseconds) {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  return `${formatHoursAndMinutes(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;
}

function createFormatters(language) {
  const locale = INTL_LOCALES[language];
  const t = i18n.getFixedT(language, 'common');
  // Creating an Intl formatter is slow on Hermes, so each one is created once.
  const intlFormatters = new Map();
  function getIntlFormatter(Formatter, options) {
    const key = Formatter.name + JSON.stringify(options);
    if (!intlFormatters.has(key)) {
      intlFormatters.set(key, new Formatter(locale, options));
    }
    return intlFormatters.get(key);
  }

  /** `value` is a calendar date, a timestamp or a Date; `options` are Intl.DateTimeFormat's date fields. */
  function formatDateWith(value, options) {
    // A formatter keeps the time zone that it was created in, which is wrong once the phone has travelled.
    const formatter = getIntlFormatter(Intl.DateTimeFormat, { ...options, timeZone: 'UTC' });
    const text = formatter.format(new Date(`${convertToCalendarDate(value)}T12:00:00Z`));
    return text.charAt(0).toUpperCase() + text.slice(1);
  }
  const getYearOption = (value) => (dayjs(value).year() === dayjs().year() ? {} : { year: 'numeric' });

  /** "1 – 30 Apr 2027". The first date leaves out the month and year that the two share. */
  function formatDateRange(firstDate, lastDate) {
    const lastText = formatDateWith(lastDate, { day: 'numeric', month: 'short', year: 'numeric' });
    const firstText = formatDateWith(firstDate, {
      day: 'numeric',
      ...(!dayjs(firstDate).isSame(lastDate, 'month') && { month: 'short' }),
      ...(!dayjs(firstDate).isSame(lastDate, 'year') && { year: 'numeric' }),
    });
    const texts = firstDate === lastDate ? [lastText] : [firstText, lastText];
    // Non-breaking spaces make a long range wrap at its dash.
    return texts.map((text) => text.replaceAll(' ', '\u00a0')).join(' – ');
  }

  /** `options` are those of Intl.NumberFormat. */
  const formatNumber = (number, options = {}) => getIntlFormatter(Intl.NumberFormat, options).format(number);

  /** 12500 → "12.5K". Hermes on iOS lacks `notation: 'compact'`. */
  function formatCompactNumber(number) {
    const unit = COMPACT_UNITS.find(({ size }) => Math.abs(number) >= size);
    const text = formatNumber(number / (unit?.size ?? 1), { maximumFractionDigits: 2 });
    return unit ? t(`compactNumber.${unit.name}`, { number: text }) : text;
  }

  return {
    formatCompactNumber,
    formatDateWith,
    formatDateRange,
    /** "3 May", with the year if it is not this one. */
    formatDate: (value) => formatDateWith(value, { day: 'numeric', month: 'short', ...getYearOption(value) }),
    /** "Fri 7 May". */
    formatWeekdayDate: (value) =>
      formatDateWith(value, { weekday: 'short', day: 'numeric', month: 'short', ...getYearOption(value) }),
    /** "Tuesday 4 May". */
    formatLongDate: (value) =>
      formatDateWith(value, { weekday: 'long', day: 'numeric', month: 'long', ...getYearOption(value) }),
    formatTime: (value) => dayjs(value).format('HH:mm'),
    formatNumber,
    /** `amount` is the API's decimal string, which has two decimals in every currency. */
    formatMoney(amount, currency) {
      const options = { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 };
      return getIntlFormatter(Intl.NumberFormat, options).format(Number(amount));
    },
    /** 207 → "3 h 27 min". */
    formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      const parts = [
        hours > 0 && t('hoursShort', { hours }),
        (minutes > 0 || hours === 0) && t('minutesShort', { minutes }),
      ];
      return parts.filter(Boolean).join(' ');
    },
  };
}

const FORMATTERS_BY_LANGUAGE = Object.fromEntries(
  Object.keys(INTL_LOCALES).map((language) => [language, createFormatters(language)]),
);

/** Returns the formatters of the current language, and re-renders the caller when it changes. */
export function useFormat() {
  return FORMATTERS_BY_LANGUAGE[useTranslation().i18n.language];
}
