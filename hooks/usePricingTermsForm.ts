import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAutosave, useInvalidEdit } from './useAutosave';
import { useLatestCallback } from './useLatestCallback';
import { useLocalizer } from './useLocalizer';
import { usePreference, useUpdatePreferences } from './usePreferences';
import { useJobDetailsGetter } from './useRecords';
import { useServices } from './useServices';

import { isPositive } from '~/domain/money';
import {
  createPricingTermsSchema,
  formatTermsInput,
  parseValidTerms,
  type PricingTerms,
} from '~/domain/pricingTerms';
import type { TranslationKey } from '~/locales';
import { updatePricingTerms } from '~/services/pricingService';

export type PricingTermsForm = {
  form: UseFormReturn<PricingTerms>;
  /** The terms on screen, which may not be saved yet. An invalid term is absent. */
  validTerms: Partial<PricingTerms>;
  /** The rate last typed on any job before this one was opened. */
  suggestedTaxRate: string | null;
  /** Saves now; call it when a field loses focus or a button sets a value. */
  finishEditing(): void;
};

function getInvalidTermMessage(validTerms: Partial<PricingTerms>): TranslationKey | null {
  if (!validTerms.discountValue) return 'pricing.errors.invalidDiscount';
  if (!validTerms.taxRatePct) return 'pricing.errors.invalidTaxRate';
  if (!validTerms.depositAmount) return 'pricing.errors.invalidDeposit';
  return null;
}

/** Autosaves the discount, tax rate and deposit. */
export function usePricingTermsForm(jobId: string): PricingTermsForm {
  const services = useServices();
  const autosave = useAutosave();
  const { decimalSeparator } = useLocalizer();
  const updatePreferences = useUpdatePreferences();
  const [suggestedTaxRate] = useState(usePreference('lastTaxRatePct'));
  const { job } = useJobDetailsGetter(jobId)();
  const schema = useMemo(() => createPricingTermsSchema(decimalSeparator), [decimalSeparator]);
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: formatTermsInput(job, decimalSeparator),
  });
  const [validTerms, setValidTerms] = useState(() =>
    parseValidTerms(form.getValues(), decimalSeparator)
  );
  // Typing "150" passes through the valid "15". An invalid term is therefore stored with the
  // value that it had before this edit began, not with its last valid prefix.
  const fallbackTermsRef = useRef<PricingTerms>(job);

  const handleChange = useLatestCallback((typedTerms: PricingTerms) => {
    const newValidTerms = parseValidTerms(typedTerms, decimalSeparator);
    const terms = { ...fallbackTermsRef.current, ...newValidTerms };
    setValidTerms(newValidTerms);
    autosave.schedule(`${jobId}:pricingTerms`, () => updatePricingTerms(services, jobId, terms));

    if (newValidTerms.taxRatePct === validTerms.taxRatePct) return;
    const lastTaxRatePct = isPositive(terms.taxRatePct) ? terms.taxRatePct : suggestedTaxRate;
    autosave.schedule(`${jobId}:lastTaxRate`, () => updatePreferences({ lastTaxRatePct }));
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [subscribe, handleChange]
  );
  useInvalidEdit(`${jobId}:pricingTerms`, getInvalidTermMessage(validTerms));

  function finishEditing(): void {
    const finishedTerms = parseValidTerms(form.getValues(), decimalSeparator);
    fallbackTermsRef.current = { ...fallbackTermsRef.current, ...finishedTerms };
    void autosave.flush();
  }

  return { form, validTerms, suggestedTaxRate, finishEditing };
}
