import { previewCsv } from '@test/csvPreview';

it('reports a row that has neither a description nor a cost', async () => {
  const { errors } = await previewCsv(['Date,Miles,Work,Cost', '2024-04-05,1000,,']);

  expect(errors).toEqual([{ rowNumber: 2, message: 'It has no description or cost.' }]);
});
