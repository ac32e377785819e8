/** What a membership card says, however it was read. */

export interface Card {
  memberNumber: string;
  memberExpiry: string | null;
  scannedName: string;
}

/** "SMITH, JO" becomes "JO SMITH". */
export function givenNameFirst(name: string): string {
  return name
    .replace(/^([^,]+),([^,]+)$/, '$2 $1')
    .replace(/\s+/g, ' ')
    .trim();
}

const NAME_WORD = /^\p{L}[\p{L}'’.-]*$/u;

// What cards print besides the holder's name.
const CARD_WORDS =
  /\b(members?|membership|cards?|licen[cs]e|association|federation|motorcycl\w*|motocross|motorsports?|racing|racer|riders?|club|district|series|competition|amateur|american|national|official|signature|expires?|expiry|exp|valid|thru|since|issued|birth|dob|name|number|life|lifetime|street|drive|road|avenue|box|call|www|com|org|inc|the|of|and)\b/i;

export function looksLikeName(text: string): boolean {
  const words = givenNameFirst(text).split(' ');
  return (
    words.length >= 2 &&
    words.length <= 4 &&
    words.every((word) => NAME_WORD.test(word)) &&
    words.some((word) => word.length > 2 && /^\p{Lu}/u.test(word)) &&
    !CARD_WORDS.test(text)
  );
}
