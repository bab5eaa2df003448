import {renderDocument} from '../../src/pdf/renderDocument';
import {anIntakeSlip} from './snapshotBuilders';

const sourceOf = async slip => (await renderDocument(slip)).toString();

describe('a slip’s file', () => {
  it('is under 40 KB', async () => {
    expect((await renderDocument(anIntakeSlip())).length).toBeLessThan(40_000);
  });

  it('declares itself PDF/A-2b', async () => {
    expect(await sourceOf(anIntakeSlip())).toMatch(
      /<pdfaid:part>2<.*<pdfaid:conformance>B</s,
    );
  });

  it('carries a colour profile', async () => {
    expect(await sourceOf(anIntakeSlip())).toContain('/DestOutputProfile');
  });

  it('embeds every font that it uses', async () => {
    const source = await sourceOf(anIntakeSlip());
    const used = new Set(source.match(/\/BaseFont \S+/g));
    expect(source.match(/\/FontFile2/g)).toHaveLength(used.size);
  });

  it('keeps markup in the site’s name as text in its metadata', async () => {
    const site = {name: 'Soil & <Sons>', addressText: ''};
    expect(await sourceOf(anIntakeSlip({site}))).toContain(
      '<rdf:li>Soil &amp; &lt;Sons&gt;</rdf:li>',
    );
  });
});
