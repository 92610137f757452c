import { addPriceEntry, findPriceSuggestions, MAX_PRICE_ENTRY_COUNT } from '~/domain/priceHistory';
import { buildLineItem } from '~/test/support/builders';
import type { PriceEntry } from '~/types/priceEntry';

function buildEntry(description: string, currency = 'USD'): PriceEntry {
  return { kind: 'part', description, unitPrice: '50.00', isTaxable: true, currency };
}

function getDescriptions(entries: PriceEntry[]) {
  return entries.map((entry) => entry.description);
}

test('the latest price replaces an earlier one, whatever the case of the description', () => {
  const item = buildLineItem({ description: 'heating element', unitPrice: '54.00' });

  const history = addPriceEntry([buildEntry('Heating element')], item, 'USD');

  expect(history.map((entry) => entry.unitPrice)).toEqual(['54.00']);
});

test('a description keeps one price for each currency', () => {
  const history = addPriceEntry([buildEntry('Heating element')], buildLineItem(), 'MXN');

  expect(history.map((entry) => entry.currency)).toEqual(['MXN', 'USD']);
});

test('a full history drops its oldest entry', () => {
  const entries = Array.from({ length: MAX_PRICE_ENTRY_COUNT }, (_, i) => buildEntry(`Item ${i}`));

  const history = addPriceEntry(entries, buildLineItem(), 'USD');

  expect(history.slice(1)).toEqual(entries.slice(0, -1));
});

test('long descriptions cannot grow the history past 100,000 characters', () => {
  const entries = Array.from({ length: 20 }, (_, i) => buildEntry(`${i}`.padEnd(5_000, 'x')));

  const history = addPriceEntry(entries, buildLineItem(), 'USD');

  expect(history.slice(1)).toEqual(entries.slice(0, -1));
});

test('suggestions ignore case, accents and word order', () => {
  const history = [buildEntry('Tubo de cobre'), buildEntry('Válvula de presión')];

  const suggestions = findPriceSuggestions(history, 'presion VALV', 'USD');

  expect(getDescriptions(suggestions)).toEqual(['Válvula de presión']);
});

test('a price in another currency is not suggested', () => {
  expect(findPriceSuggestions([buildEntry('Valve', 'MXN')], 'valve', 'USD')).toEqual([]);
});

test('the three most recent matches are suggested', () => {
  const history = ['Valve 4', 'Pipe', 'Valve 3', 'Valve 2', 'Valve 1'].map((d) => buildEntry(d));

  const suggestions = findPriceSuggestions(history, 'valve', 'USD');

  expect(getDescriptions(suggestions)).toEqual(['Valve 4', 'Valve 3', 'Valve 2']);
});
