import { useEffect, useState } from 'react';

import { useServices } from './useServices';

import type { SpellChecker } from '~/domain/spelling/spellChecker';
import { loadSpellChecker } from '~/services/spellingService';

type SpellCheckerLoading = {
  spellChecker: SpellChecker | null;
  failure: { error: unknown } | null;
  retry(): void;
};

export function useSpellChecker(): SpellCheckerLoading {
  const services = useServices();
  const [spellChecker, setSpellChecker] = useState<SpellChecker | null>(null);
  const [failure, setFailure] = useState<SpellCheckerLoading['failure']>(null);

  useEffect(() => {
    if (failure) return;
    loadSpellChecker(services).then(setSpellChecker, (error: unknown) => setFailure({ error }));
  }, [services, failure]);

  return { spellChecker, failure, retry: () => setFailure(null) };
}
