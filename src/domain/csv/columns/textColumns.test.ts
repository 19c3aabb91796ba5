import { previewCsv } from '@test/csvPreview';

async function readEntry(headers: string, cells: string) {
  return (await previewCsv([`Date,${headers}`, `2024-04-05,${cells}`])).newEntries[0];
}

it.each([
  ['Oil change', 'engine'],
  ['Generator oil change', 'generator'],
  ['Slide seal', 'slideouts'],
  ['Resealed windows', 'roof_seals'],
  ['Water heater anode', 'water_plumbing'],
  ['New toilet', 'water_plumbing'],
  ['Washed entire rig', 'other'],
])('classifies "%s" as %s', async (description, system) => {
  expect(await readEntry('Work', description)).toMatchObject({ system });
});

it('prefers a system column to keywords', async () => {
  expect(await readEntry('Work,System', 'Oil change,GENERATOR')).toMatchObject({
    system: 'generator',
    notes: '',
  });
});

it('keeps unknown columns and an unknown category in the notes', async () => {
  expect(
    await readEntry('Work,Invoice,Category,Comments', 'Awning,1042,Exterior,Gray'),
  ).toMatchObject({
    notes: 'Gray\nInvoice: 1042\nCategory: Exterior',
  });
});

it.each([
  ['Vendor', 'Valley RV', 'shop', 'Valley RV'],
  ['Where', 'DIY', 'self', null],
  ['Performed by', 'Valley RV', 'shop', 'Valley RV'],
  ['Done by,Location', 'Bob,Tucson', 'shop', 'Bob, Tucson'],
])('reads %s "%s" as done by %s', async (headers, cells, doneBy, shop) => {
  expect(await readEntry(`Work,${headers}`, `Wipers,${cells}`)).toMatchObject({ doneBy, shop });
});

it('describes a row by the first line of its notes if it has no description', async () => {
  expect(await readEntry('Work,Notes', ',"New wipers\n22 inch"')).toMatchObject({
    description: 'New wipers',
    notes: 'New wipers\n22 inch',
  });
});
