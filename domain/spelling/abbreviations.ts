const UNITS = `
  mm cm km mt mts ml lt lts kg kgs gr mg oz lb lbs ft in yd yds pulg plg sq gal gals gpm gph lpm cfm
  psi psig kpa mpa mbar wc btu btus btuh kcal ton tons hp cv rpm hz khz kw kwh kva va kv mv ma mah
  ah amp amps vac vdc uf mfd db lm awg ppm ph hr hrs hs min mins seg am pm pz pza pzas pzs ud uds
  usd mxn eur dls dlls`;

const ABBREVIATIONS = `
  sr sra sres srta dr dra ing lic arq mr mrs ms av avda ave blvd st rd ct ln col fracc mz depto dpto
  apto apt int ext esq izq dcha cp núm nº tel cel cal diám máx mín aprox etc ref cant pág cta mant
  mtto hab temp vs ok`;

const TRADE_ACRONYMS = `
  pvc cpvc pex abs ppr pead hdpe npt emt thw thhn gfci afci hvac seer mapp mdf osb lp glp ac dc cfe
  iva rfc cfdi nif cif irpf`;

const SKIPPED_TOKENS = new Set(`${UNITS} ${ABBREVIATIONS} ${TRADE_ACRONYMS}`.trim().split(/\s+/));

/** `normalizedWord` is the result of `normalizeWord`. */
export function isAbbreviation(normalizedWord: string): boolean {
  return SKIPPED_TOKENS.has(normalizedWord);
}
