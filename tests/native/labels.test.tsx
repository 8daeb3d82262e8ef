import { findText, launch, tap, type } from '../support/native/app';
import { phone } from '../support/native/phone';

test('a packaged batch’s labels are printed and shared on the paper that was chosen', async () => {
  await launch();
  await tap('New batch');
  await type('Name', 'Kölsch');
  for (const step of ['Save', 'Packaging']) await tap(step);
  await type('Count', '12');
  for (const step of ['Save', 'One drunk']) await tap(step);
  await findText('11 of 12 left');

  for (const step of ['Print labels', 'US Letter', 'Print', 'Share PDF']) await tap(step);
  const [{ name, html, width, height }] = phone.printed;
  expect([width, height, html.match(/>Kölsch</g).length]).toEqual([612, 792, 12]);
  expect(name).toMatch(/^labels-kolsch-.*\.pdf$/);
  expect(phone.shared).toMatchObject([{ name, mimeType: 'application/pdf' }]);
});
