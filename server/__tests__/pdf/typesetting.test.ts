import {page} from '../../src/pdf/layout/theme';
import {renderDocument} from '../../src/pdf/renderDocument';
import {pdfPages, pdfText} from '../support/pdfText';
import {anIntakeSlip, longestIn} from './snapshotBuilders';

const slipSaying = description => renderDocument(anIntakeSlip({description}));

const explanation = 'the Unicode number of a character';
const manyScripts = 'Łąka Yılmaz Компост CO₂ m³';

describe('characters', () => {
  it('prints Polish, Turkish, Cyrillic and units as typed', async () => {
    expect(await pdfText(await slipSaying(manyScripts))).toContain(manyScripts);
  });

  it('gives the same bytes in the hundredth document as in the first', async () => {
    const first = await slipSaying(manyScripts);
    for (let count = 2; count < 100; count++) {
      await slipSaying(`í ä ﬁ office ${String.fromCodePoint(0x100 + count)}`);
    }
    expect(first.equals(await slipSaying(manyScripts))).toBe(true);
  });

  it('prints the code point of a character that the font lacks', async () => {
    expect(await pdfText(await slipSaying('中 and 🌱'))).toContain(
      '[U+4E2D] and [U+1F331]',
    );
  });

  it('explains a code point that it prints', async () => {
    expect(await pdfText(await slipSaying('中'))).toContain(explanation);
  });

  it('explains nothing when it can print every character', async () => {
    expect(await pdfText(await slipSaying(manyScripts))).not.toContain(
      explanation,
    );
  });
});

// Each character leaves one trace, which no document prints by itself.
describe.each([
  {type: 'intakeSlip', character: 'Ж', trace: 'Ж'},
  {type: 'deliverySlip', character: 'Ж', trace: 'Ж'},
  {type: 'dataSheet', character: 'Ж', trace: 'Ж'},
  {type: 'intakeSlip', character: '中', trace: ']'},
  {type: 'deliverySlip', character: '中', trace: ']'},
  {type: 'dataSheet', character: '中', trace: ']'},
])(
  'a voided $type with every field full of $character',
  ({type, character, trace}) => {
    const longest = longestIn(character);
    const count = (text, part) => text.split(part).length - 1;
    let pages;
    const typedPieces = () =>
      pages
        .flatMap(({pieces}) => pieces)
        .filter(({text}) => text.includes(trace));

    beforeAll(async () => {
      pages = await pdfPages(
        await renderDocument(longest[type], longest.voidMark),
      );
    });

    it('loses no character', () => {
      const laterHeads = pages
        .slice(1)
        .map(() => [longest.voidMark, longest[type].site.name]);
      const typed = JSON.stringify([
        longest[type],
        longest.voidMark,
        laterHeads,
      ]);
      const printed = pages.map(({text}) => text).join();
      expect(count(printed, trace)).toBe(count(typed, character));
    });

    it('keeps within the right margin', () => {
      const rightmost = Math.max(...typedPieces().map(({right}) => right));
      expect(rightmost).toBeLessThan(page.width - page.margin + 1);
    });

    it('keeps clear of the footer', () => {
      const lowest = Math.min(...typedPieces().map(({baseline}) => baseline));
      expect(lowest).toBeGreaterThan(page.height - page.footerTop);
    });
  },
);
