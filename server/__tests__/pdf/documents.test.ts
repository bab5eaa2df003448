import {renderDocument} from '../../src/pdf/renderDocument';
import {pdfPages, pdfText} from '../support/pdfText';
import {
  aConfirmation,
  aDataSheet,
  aDeliverySlip,
  anIntakeSlip,
  aVoidMark,
  manyWasteKeys,
} from './snapshotBuilders';

const textOf = async (snapshot, voidMark?) =>
  pdfText(await renderDocument(snapshot, voidMark));

describe.each([
  ['Intake slip IN-2027-0042', anIntakeSlip()],
  ['Delivery slip DL-2027-0007', aDeliverySlip()],
  ['Data sheet DS-2027-0007', aDataSheet()],
])('%s', (title, snapshot) => {
  let text;
  beforeAll(async () => {
    text = await textOf(snapshot);
  });

  it.each([
    ['its type and number', title],
    ['the site', 'Sample Composting Site Heath Lane 4 12345 Sampleton'],
    ['the other party', 'Sample Gardens Ltd Orchard Road 17 54321 Exampleby'],
    ['the time by the site’s clock', 'Issued on 7 Jan 2027, 14:05'],
    ['the issuer', 'Issued by Sample Operator'],
    ['the page count', 'Page 1 of 1'],
  ])('prints %s', (_, words) => {
    expect(text).toContain(words);
  });

  it('is not marked VOID', () => {
    expect(text).not.toMatch(/void/i);
  });
});

describe('an intake slip', () => {
  it('gives the net weight with gross and tare', async () => {
    expect(await textOf(anIntakeSlip())).toContain(
      'Net weight 8.0 t Gross 12.4 t Tare 4.4 t',
    );
  });

  it('prints a tare of zero', async () => {
    expect(await textOf(anIntakeSlip({tareT: 0}))).toContain('Tare 0.0 t');
  });

  it('gives a volume without weights', async () => {
    const slip = anIntakeSlip({qty: 30, unit: 'm3', grossT: null, tareT: null});
    expect(await textOf(slip)).toContain('Volume 30.0 m³ Material');
  });

  it('says when the load came and on which vehicle', async () => {
    expect(await textOf(anIntakeSlip())).toContain(
      'Received on 6 Jan 2027 Vehicle plate B-TW 123',
    );
  });

  it('names the waste key and the material', async () => {
    expect(await textOf(anIntakeSlip())).toContain(
      '20 02 01 Garden and park waste Description Hedge cuttings and leaves',
    );
  });

  it('marks a hazardous key in words', async () => {
    const wasteKey = {key: '200137', name: 'Treated wood', hazardous: true};
    expect(await textOf(anIntakeSlip({wasteKey}))).toContain(
      '20 01 37* Treated wood * Hazardous waste',
    );
  });

  it('names the slip that it corrects, and why', async () => {
    const replaces = {number: 'IN-2027-0041', reason: 'Wrong supplier'};
    expect(await textOf(anIntakeSlip({replaces}))).toContain(
      'replaces IN-2027-0041 Reason: Wrong supplier',
    );
  });
});

describe('a delivery slip', () => {
  it('gives the quantity and its batch', async () => {
    expect(await textOf(aDeliverySlip())).toContain(
      '5.0 t Product Compost Batch 2027-01-0003',
    );
  });

  it('names its data sheet', async () => {
    expect(await textOf(aDeliverySlip())).toContain('Data sheet DS-2027-0007');
  });

  it.each(['0–15', '0–15 mm'])(
    'gives the grain size "%s" its unit once',
    async grainMm => {
      expect(await textOf(aDeliverySlip({grainMm}))).toMatch(
        /Grain size 0–15 mm(?! mm)/,
      );
    },
  );
});

describe('a data sheet', () => {
  it('gives the analysis with units and basis', async () => {
    expect(await textOf(aDataSheet())).toContain(
      'pH 7.6 Salt 3.2 g/l Organic matter 38.0 % of dry matter',
    );
  });

  it('says who confirmed hygiene and when', async () => {
    expect(await textOf(aDataSheet())).toContain(
      'Confirmed by Sample Officer Confirmed on 4 Jan 2027, 10:30',
    );
  });

  it('names the profile that the records meet', async () => {
    expect(await textOf(aDataSheet())).toContain(
      'The records meet this profile: Regulation (EU) 2019/1009',
    );
  });

  it('speaks of no profile when the records fall short', async () => {
    const hygiene = aConfirmation({profileMet: null});
    expect(await textOf(aDataSheet({hygiene}))).not.toMatch(/profile|meet/i);
  });

  it('never says "compliant"', async () => {
    expect(await textOf(aDataSheet())).not.toMatch(/complian/i);
  });

  it('carries 40 waste keys on to a second page, under the table’s head', async () => {
    const sheet = aDataSheet({inputs: manyWasteKeys(40)});
    const [, second] = await pdfPages(await renderDocument(sheet));
    expect(second.text).toMatch(
      /Input materials, continued Waste key .* 20 01 40 Material 40 .* Page 2 of 2/,
    );
  });
});

describe('a voided copy', () => {
  it('says on every page who voided it, when and why', async () => {
    const sheet = aDataSheet({inputs: manyWasteKeys(30)});
    const pages = await pdfPages(await renderDocument(sheet, aVoidMark()));
    const notice = expect.stringContaining(
      'VOID Voided by Sample Admin on 9 Jan 2027, 08:15 Reason: The tare was misread',
    );
    expect(pages.map(page => page.text)).toEqual([notice, notice]);
  });

  it('names the slip that replaces it', async () => {
    const mark = aVoidMark({replacedByNumber: 'IN-2027-0043'});
    expect(await textOf(anIntakeSlip(), mark)).toContain(
      'Replaced by IN-2027-0043',
    );
  });

  it('keeps all that the original says', async () => {
    const original = await textOf(anIntakeSlip());
    expect(await textOf(anIntakeSlip(), aVoidMark())).toContain(original);
  });
});
