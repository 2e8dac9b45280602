/** Lower-cases, and folds "ö", "oe" and "o" into one spelling. The "ue" of "Aue" is no umlaut. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/ł/g, 'l')
    .replace(/([ao])e/g, '$1')
    .replace(/(?<![ae])ue/g, 'u')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function expandStationWords(text: string): string {
  return text
    .replace(/\bhbf?\b/g, 'hauptbahnhof')
    .replace(/\bbh?f\b/g, 'bahnhof');
}

/** Returns the searchable words of a name, with abbreviations written out. */
export function createSearchKey(name: string): string {
  return expandStationWords(normalizeText(name))
    .replace(/str\b/g, 'strasse')
    .replace(/\bpl\b/g, 'platz');
}

/** Splits a query into terms. "Pragerstr" becomes two, to match "Prager Straße". */
export function splitQuery(query: string): string[] {
  return expandStationWords(normalizeText(query))
    .replace(/([a-z]{3})(str(?:a(?:s(?:se?)?)?)?)\b/g, '$1 $2')
    .split(' ')
    .filter((term) => term !== '');
}
