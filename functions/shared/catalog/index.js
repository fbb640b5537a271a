const { getAnalysedPart } = require('../crops');

const CROP_CATALOGS = {
  maize: require('./maize'),
  tomato: require('./tomato'),
  cassava: require('./cassava'),
  pepper: require('./pepper'),
  cabbage: require('./cabbage'),
  cocoa: require('./cocoa'),
};

const ADVICE = { en: require('./advice/en.json'), fr: require('./advice/fr.json') };

// Aliases between parts that have no head. `getAnalysedPart` resolves all other aliases.
const UNANALYSED_PART_ALIASES = { pepper: { pod: 'fruit' } };

function getRequiredEntry(table, key, parameterName) {
  const validKeys = Object.keys(table);
  if (!validKeys.includes(key)) {
    throw new RangeError(`${parameterName} must be one of ${validKeys.join(', ')}; got ${key}`);
  }
  return table[key];
}

function getCropCatalog(crop, language) {
  const { facts, texts } = getRequiredEntry(CROP_CATALOGS, crop, 'crop');
  return { facts, texts: getRequiredEntry(texts, language, 'language') };
}

function resolvePartAlias(crop, part) {
  return getAnalysedPart(crop, part) ?? UNANALYSED_PART_ALIASES[crop]?.[part] ?? part;
}

function buildCondition({ crop, key, catalog, part }) {
  const { detectedParts, ...facts } = catalog.facts[key];
  const { lookAlikes, ...texts } = catalog.texts[key];
  return {
    crop,
    key,
    ...facts,
    ...texts,
    isDetected: part ? detectedParts.includes(part) : detectedParts.length > 0,
    lookAlikes: Object.entries(lookAlikes).map(([lookAlikeKey, difference]) => ({
      key: lookAlikeKey,
      difference,
    })),
  };
}

/**
 * Returns the condition `conditionKey` of `crop` in `language`, or `null` for an unknown key.
 * `isDetected` is true when any head of `crop` has the condition as a class.
 */
function getCondition(crop, conditionKey, language) {
  const catalog = getCropCatalog(crop, language);
  if (!Object.keys(catalog.facts).includes(conditionKey)) return null;
  return buildCondition({ crop, key: conditionKey, catalog });
}

/**
 * Returns the conditions of `crop` in `language`, detected ones first. With `selectedPart`, returns
 * only those that affect that part, and `isDetected` refers to that part's head alone.
 */
function listConditions(crop, language, selectedPart) {
  const catalog = getCropCatalog(crop, language);
  const part = selectedPart && resolvePartAlias(crop, selectedPart);
  const conditions = Object.keys(catalog.facts)
    .map((key) => buildCondition({ crop, key, catalog, part }))
    .filter((condition) => !part || condition.parts.includes(part));
  return [
    ...conditions.filter((condition) => condition.isDetected),
    ...conditions.filter((condition) => !condition.isDetected),
  ];
}

/** Returns the advice sentences for `kind`, which is `healthy` or an `unclearReason`. */
function getOutcomeAdvice(kind, language) {
  const { outcomes } = getRequiredEntry(ADVICE, language, 'language');
  return getRequiredEntry(outcomes, kind, 'kind');
}

/** Returns the text of the banner that accompanies all guidance. */
function getTreatmentWarning(language) {
  return getRequiredEntry(ADVICE, language, 'language').treatmentWarning;
}

module.exports = { getCondition, listConditions, getOutcomeAdvice, getTreatmentWarning };
