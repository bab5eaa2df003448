import {renderBatchRecord} from '../../src/pdf/renderBatchRecord';
import {pdfPages, pdfText} from '../support/pdfText';
import {
  aBatch,
  aDelivery,
  aHygieneResult,
  aReading,
  aRecord,
  aSet,
  aStrike,
  aTurn,
  aWatering,
  aWindrow,
  dailySets,
} from './recordBuilders';

const textOf = async changes =>
  pdfText(await renderBatchRecord(aRecord(changes)));

const aDraft = () =>
  aBatch({status: 'draft', declaredAt: null, declaredByName: null});

describe('the record of a declared batch', () => {
  let text;
  beforeAll(async () => {
    text = await textOf({log: [aSet(0), aTurn(1), aWatering(2)]});
  });

  it.each([
    [
      'the batch and the site',
      'Batch record 2027-04-0001 Sample Composting Site Heath Lane 4',
    ],
    ['who made it and when', '3 May 2027, 12:00 Report made by Sample Admin'],
    [
      'the hygiene result',
      'The records meet this profile Met on 22 Jan 2027: 14 days at 55 °C',
    ],
    ['the declaration', 'Sample Officer Declared on 6 Apr 2027, 10:00'],
    ['the analysis', 'Nitrogen (N) 1.45 % of dry matter'],
    [
      'an intake',
      'IN-2027-0001 2 Jan 2027 Sample Gardens Ltd 20 02 01 Hedge cuttings 48.0 t',
    ],
    ['a delivery', 'DL-2027-0001 12 Apr 2027 Sample Farm 5.0 t'],
    [
      'a composition',
      'IN-2027-0001 Sample Gardens Ltd 20 02 01 Hedge cuttings 36.0 t',
    ],
    ['the chart’s legend', 'Bottom Middle Top Hygiene step: 14 days at 55 °C'],
    ['a reading', '4 Jan 2027, 08:00 61.5 8.2 11.4 0.1'],
    ['a turn', '5 Jan 2027, 08:00 Turned · Wheel loader Sample Operator'],
    ['a watering', 'Watered · 1500 litres · Rain tank'],
  ])('prints %s', (_, words) => {
    expect(text).toContain(words);
  });
});

describe('a batch record', () => {
  it('says who struck an entry out, and why', async () => {
    expect(await textOf({log: [aSet(0, {struck: aStrike()})]})).toContain(
      'Struck out by Sample Admin on 6 Jan 2027, 08:00. Reason: Wrong windrow',
    );
  });

  it('marks a reading that was typed in', async () => {
    const readings = [aReading({source: 'manual'})];
    expect(await textOf({log: [aSet(0, {readings})]})).toContain('*61.5');
  });

  it('marks a voided delivery', async () => {
    expect(await textOf({deliveries: [aDelivery({voided: true})]})).toContain(
      'Sample Farm VOID 5.0 t',
    );
  });

  it('gives the hygiene result that the declaration froze, not today’s', async () => {
    const hygiene = aHygieneResult({met: false, metOn: null});
    const batch = aBatch({windrows: [aWindrow({hygiene})]});
    expect(await textOf({batch})).not.toContain('The records meet');
  });

  it('dates the hygiene result by the declaration, in the summary and in the chapter', async () => {
    const asOf = /Counted on 6 Apr 2027, 10:00, when the batch was declared/g;
    expect((await textOf()).match(asOf)).toHaveLength(2);
  });

  it('dates the hygiene result of a draft by the report', async () => {
    expect(await textOf({batch: aDraft()})).toContain(
      'Counted on 3 May 2027, 12:00, when this report was made',
    );
  });

  it('says that a draft is not declared', async () => {
    expect(await textOf({batch: aDraft()})).toContain('Not declared yet');
  });

  it('says so when a windrow has no readings', async () => {
    expect(await textOf({log: []})).toContain('There are no readings to chart');
  });

  it('repeats the log’s head on each page that it runs on to', async () => {
    const pages = await pdfPages(
      await renderBatchRecord(aRecord({log: dailySets(90)})),
    );
    const logPages = pages
      .map(({text}) => text)
      .filter(text => text.includes('61.5'));
    expect(logPages).toEqual(
      Array(3).fill(expect.stringMatching(/Log of W-2027-001.* Time Bottom/)),
    );
  });

  it('gives way to other work at least once a page', async () => {
    let turns = 0;
    let waiting;
    const takeTurn = () => {
      turns++;
      waiting = setImmediate(takeTurn);
    };
    takeTurn();
    const pdf = await renderBatchRecord(aRecord({log: dailySets(90)})).finally(
      () => clearImmediate(waiting),
    );
    expect(turns).toBeGreaterThan((await pdfPages(pdf)).length);
  });
});
