// Regular forms that the source dictionaries list for some words only.

const DIRECT_PRONOUNS = ['lo', 'la', 'los', 'las'];
const OBJECT_PRONOUNS = [...DIRECT_PRONOUNS, 'le', 'les', 'me', 'nos'];
const SINGLE_PRONOUNS = [...OBJECT_PRONOUNS, 'te', 'se'];
const PRONOUN_PAIRS = ['me', 'te', 'se', 'nos'].flatMap((indirectPronoun) =>
  DIRECT_PRONOUNS.map((directPronoun) => indirectPronoun + directPronoun)
);

const GREEK_NOUN_PATTERN = /^(.{3,}(?:log|graf|metr|nom|scop|term|gen|trop))[ií]a$/;
const ADJECTIVE_PATTERN = /^(.*[áéíóú][^aeiou]*ic)[oa]$/;
const ADJECTIVE_ENDINGS = ['o', 'a', 'os', 'as', 'amente'];

/** A syllable nucleus: a strong vowel with the weak vowels around it, or weak vowels alone. */
const NUCLEUS_PATTERN = /[iuü]*[aeo][iu]?|[iuü]+/g;

/** Writes the accent on a syllable counted from the end (1 is the last), unless `word` has one. */
function addAccent(word: string, syllableFromEnd: number): string {
  const nucleus = [...word.matchAll(NUCLEUS_PATTERN)].at(-syllableFromEnd);
  if (!nucleus || /[áéíóú]/.test(word)) return word;
  const vowelEnd = nucleus.index + nucleus[0].search(/[aeo]|.$/) + 1;
  return `${word.slice(0, vowelEnd)}\u0301${word.slice(vowelEnd)}`.normalize('NFC');
}

function attachPronouns(verbForm: string, pronouns: string[]): string[] {
  return pronouns.map((pronoun) => verbForm + pronoun);
}

/**
 * The imperatives of "tú" and "usted" equal the third person of the two present tenses (cierra,
 * cierre). Other tenses that end in -a or -e keep their stress before -mos (cerraba, cerrábamos).
 */
function isImperative(form: string, forms: Set<string>): boolean {
  const stressedForm = addAccent(form, 2);
  return (
    /[áéíóú].*[ae]$/.test(stressedForm) && forms.has(`${form}n`) && !forms.has(`${stressedForm}mos`)
  );
}

/** Attaches pronouns to a verb's infinitive, gerund and imperatives: apagarlo, ciérrela. */
export function createEncliticForms(lemma: string, inflections: string[]): string[] {
  const gerunds = inflections.filter((form) => /(a|ie|ye|[ñl]e)ndo$/.test(form));
  if (!/[aeií]r$/.test(lemma) || gerunds.length === 0) return [];
  const forms = new Set(inflections);
  const imperatives = inflections.filter((form) => isImperative(form, forms));
  return [
    ...attachPronouns(lemma, SINGLE_PRONOUNS),
    ...attachPronouns(addAccent(lemma, 1), PRONOUN_PAIRS),
    ...gerunds.flatMap((form) =>
      attachPronouns(addAccent(form, 2), [...SINGLE_PRONOUNS, ...PRONOUN_PAIRS])
    ),
    ...imperatives.flatMap((form) => attachPronouns(addAccent(form, 2), OBJECT_PRONOUNS)),
  ];
}

function inflectAdjective(stem: string | undefined): string[] {
  return stem ? ADJECTIVE_ENDINGS.map((ending) => stem + ending) : [];
}

/**
 * Completes the regular families of technical words: the plural of an abstract noun, the adjective
 * of a noun on a Greek root (termografía, termográfico), and every form of an adjective in -ico.
 */
export function createDerivedForms(lemma: string): string[] {
  const greekStem = GREEK_NOUN_PATTERN.exec(lemma)?.[1];
  return [
    lemma.replace(/([cs])ión$/, '$1iones').replace(/(ía|ismo|miento|aje)$/, '$1s'),
    ...inflectAdjective(greekStem && `${addAccent(greekStem, 1)}ic`),
    ...inflectAdjective(ADJECTIVE_PATTERN.exec(lemma)?.[1]),
  ];
}
