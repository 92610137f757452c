// The subset of the Hunspell format that the Spanish dictionaries use: one-character flags,
// prefixes, and suffixes with continuation flags.

type AffixRule = {
  isPrefix: boolean;
  strippedText: string;
  addedText: string;
  continuationFlags: string;
  condition: RegExp;
};

export type AffixRules = Map<string, AffixRule[]>;
export type DictionaryEntry = { stem: string; flags: string };

export function parseAffixRules(affixText: string): AffixRules {
  const rulesByFlag: AffixRules = new Map();
  for (const line of affixText.split('\n')) {
    const [type, flag = '', strippedText = '', affix = '', condition = '.'] = line.split(/\s+/);
    if (type !== 'PFX' && type !== 'SFX') continue;
    const rules = rulesByFlag.get(flag);
    if (!rules) {
      // The first line of a flag is its header.
      rulesByFlag.set(flag, []);
      continue;
    }
    const [addedText = '', continuationFlags = ''] = affix.split('/');
    rules.push({
      isPrefix: type === 'PFX',
      strippedText: strippedText === '0' ? '' : strippedText,
      addedText: addedText === '0' ? '' : addedText,
      continuationFlags,
      condition: new RegExp(type === 'PFX' ? `^${condition}` : `${condition}$`),
    });
  }
  return rulesByFlag;
}

/** Parses `stem` or `stem/flags`. */
export function parseEntry(entryText: string): DictionaryEntry {
  const [stem = '', flags = ''] = entryText.trim().split('/');
  return { stem, flags };
}

function getRules(affixRules: AffixRules, flags: string): AffixRule[] {
  return [...flags].flatMap((flag) => affixRules.get(flag) ?? []);
}

function applySuffixes(affixRules: AffixRules, { stem, flags }: DictionaryEntry): string[] {
  const suffixedForms = getRules(affixRules, flags)
    .filter((rule) => !rule.isPrefix && stem.endsWith(rule.strippedText))
    .filter((rule) => rule.condition.test(stem))
    .flatMap((rule) =>
      applySuffixes(affixRules, {
        stem: stem.slice(0, stem.length - rule.strippedText.length) + rule.addedText,
        flags: rule.continuationFlags,
      })
    );
  return [stem, ...suffixedForms];
}

/** Returns the forms of the stem, then those of each prefixed stem. Each list starts with its lemma. */
export function expandEntry(affixRules: AffixRules, entry: DictionaryEntry): string[][] {
  const forms = applySuffixes(affixRules, entry);
  const prefixedForms = getRules(affixRules, entry.flags)
    .filter((rule) => rule.isPrefix && rule.condition.test(entry.stem))
    .map((rule) =>
      forms
        .filter((form) => rule.condition.test(form))
        .map((form) => rule.addedText + form.slice(rule.strippedText.length))
    );
  return [forms, ...prefixedForms];
}
