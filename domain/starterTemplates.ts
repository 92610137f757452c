import type { Trade } from './trades';

import type { en } from '~/locales/en';
import type { LineItemKind } from '~/types/lineItem';

type StarterTemplate = {
  key: keyof typeof en.templates.starters;
  trade: Trade;
  lineItems: {
    key: keyof typeof en.templates.starterItems;
    kind: LineItemKind;
    quantity: string;
  }[];
};

/** Each `key` names text in the `templates` locale files. Labor quantities are hours. */
export const STARTER_TEMPLATES: StarterTemplate[] = [
  {
    key: 'waterHeater',
    trade: 'plumbing',
    lineItems: [
      { key: 'waterHeater', kind: 'part', quantity: '1' },
      { key: 'connectors', kind: 'material', quantity: '1' },
      { key: 'installHeater', kind: 'labor', quantity: '3' },
    ],
  },
  {
    key: 'drain',
    trade: 'plumbing',
    lineItems: [
      { key: 'serviceCall', kind: 'labor', quantity: '1' },
      { key: 'clearDrain', kind: 'labor', quantity: '1' },
    ],
  },
  {
    key: 'faucet',
    trade: 'plumbing',
    lineItems: [
      { key: 'faucet', kind: 'part', quantity: '1' },
      { key: 'supplyLine', kind: 'material', quantity: '2' },
      { key: 'replaceAndTest', kind: 'labor', quantity: '1.5' },
    ],
  },
  {
    key: 'tuneUp',
    trade: 'hvac',
    lineItems: [
      { key: 'airFilter', kind: 'part', quantity: '1' },
      { key: 'coilCleaner', kind: 'material', quantity: '1' },
      { key: 'cleanAndInspect', kind: 'labor', quantity: '1.5' },
    ],
  },
  {
    key: 'capacitor',
    trade: 'hvac',
    lineItems: [
      { key: 'serviceCall', kind: 'labor', quantity: '1' },
      { key: 'capacitor', kind: 'part', quantity: '1' },
      { key: 'replaceAndTest', kind: 'labor', quantity: '0.5' },
    ],
  },
  {
    key: 'outlet',
    trade: 'electrical',
    lineItems: [
      { key: 'outlet', kind: 'part', quantity: '1' },
      { key: 'wallPlate', kind: 'material', quantity: '1' },
      { key: 'replaceAndTest', kind: 'labor', quantity: '1' },
    ],
  },
  {
    key: 'washer',
    trade: 'appliance',
    lineItems: [
      { key: 'serviceCall', kind: 'labor', quantity: '1' },
      { key: 'replacementPart', kind: 'part', quantity: '1' },
      { key: 'replaceAndTest', kind: 'labor', quantity: '1' },
    ],
  },
  {
    key: 'drywall',
    trade: 'handyman',
    lineItems: [
      { key: 'drywallSupplies', kind: 'material', quantity: '1' },
      { key: 'paint', kind: 'material', quantity: '1' },
      { key: 'patchAndPaint', kind: 'labor', quantity: '2.5' },
    ],
  },
];
