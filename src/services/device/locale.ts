import { getCalendars, getLocales } from 'expo-localization';
import { isTimeZone } from '@/core/dates';
import type { Paper } from '@/core/paper';

const LETTER_REGIONS = 'US CA MX CL CO CR DO GT PA PH PR SV VE'.split(' ');
const EURO_REGIONS = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

/** Each starts with its region's code. */
const NATIONAL_CURRENCIES =
  'AED AUD BRL CAD CHF CNY CZK DKK GBP HKD HUF ILS INR JPY KRW MXN NOK NZD PHP PLN RON SEK SGD TRY ZAR'.split(
    ' ',
  );

interface DeviceLocale {
  languageTag: string;
  timeZone: string;
  currency: string;
  paper: Paper;
}

/** First guesses for forms, which the user can change. */
export function deviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  const region = regionCode ?? 'US';
  return {
    languageTag,
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : 'UTC',
    // Browsers name no currency.
    currency: currencyCode ?? currencyOf(region),
    paper: LETTER_REGIONS.includes(region) ? 'letter' : 'a4',
  };
}

function currencyOf(region: string): string {
  if (EURO_REGIONS.includes(region)) return 'EUR';
  return NATIONAL_CURRENCIES.find((currency) => currency.startsWith(region)) ?? 'USD';
}
