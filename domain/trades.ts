import type { Translate } from '~/locales';

export const TRADES = [
  'plumbing',
  'hvac',
  'electrical',
  'appliance',
  'handyman',
  'carpentry',
  'painting',
  'roofing',
  'landscaping',
  'cleaning',
] as const;
export type Trade = (typeof TRADES)[number];

export function isListedTrade(trade: string): trade is Trade {
  return TRADES.some((listedTrade) => listedTrade === trade);
}

/** A listed trade is translated; the owner's own text is shown as typed. */
export function getTradeLabel(t: Translate, trade: string): string {
  return isListedTrade(trade) ? t(`common.trades.${trade}`) : trade;
}
