import * as fc from 'fast-check';
import { cleanText, displayName, displayText } from './userText';

test.each([
  ['Hall 4', 'Hall 4'],
  [' a\n\nb\t c\u2028', 'a b c'],
  ['\u200b\u200d\ufeff\u3164', ''],
  ['👩🏽‍🔬', '👩🏽‍🔬'],
  ['\u202eHall', 'Hall'],
  ['قاعة 12', '\u200e\u2068قاعة 12\u2069'],
  ['\u2069אולם', '\u200e\u2068אולם\u2069'],
])('%j is shown as %j', (text, shown) => expect(displayText(text)).toBe(shown));

test('any name shows as one line that closes every isolate it opens', () => {
  const unit = fc.constantFrom(...'a1 א\n\r\u200b\u202e\u2066\u2068\u2069\u0085');
  fc.assert(
    fc.property(fc.string({ unit }), (name) => {
      expect(displayName(name)).toMatch(
        /^(\u200e\u2068[a1 א\u200b]+\u2069|[a1 \u200b]+|Untitled)$/,
      );
      expect(cleanText(cleanText(name))).toBe(cleanText(name));
    }),
  );
});
