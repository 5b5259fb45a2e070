import { readFileSync } from 'node:fs';

import { DEMO_EMAILS } from '../demo-emails';
import type { ScenarioContext, Scenarios } from '../scenario';

const RENEWALS_CSV = `Hosting renewals 2027

Property,Agent,Tour link,Expires,Term,Price,Invoice,Shoot date
"12 Alder St, Unit 4",Oakline Realty,https://tours.example/alder,06/03/2027,12 months,"$1,200",Invoiced,2026-03-01
Smith loft,Oakline Realty,https://tours.example/loft,04/02/2027,1 year,$75,,2026-02-01
The Residences at Harbour View Pier: penthouse level with roof terrace and private lift,Crestview Homes,https://tours.example/harbour,09/10/2027,6,$140,Paid,
Alder again,Oakline Realty,https://tours.example/alder/,,,,,
Juniper Café,Juniper Group,,04/01/2027,,,,
Pine Ridge cabin,Pine Ridge Rentals,https://tours.example/cabin,02/30/2027,,,,
Linden Suites,,https://tours.example/linden,,,,,`;

const createLinks = (linkCount: number) =>
  Array.from({ length: linkCount }, (_, index) => `https://tours.example/view/${index + 1}`);

async function pickFile({ page, press }: ScenarioContext, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await press('Pick a spreadsheet');
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export const scenarios: Scenarios = {
  async spreadsheet(context) {
    const { createOwner, signIn, press, scroll, capture } = context;
    const { email, http } = await createOwner('pro');
    await http.post('/tours', {
      url: 'https://tours.example/loft',
      title: 'Smith loft',
      termMonths: 6,
    });
    await signIn(email, '/import');
    await capture('source');
    await pickFile(context, 'Renewals.csv', Buffer.from('Title,Link\nCafé,', 'latin1'));
    await capture('unreadable-file');
    await pickFile(context, 'Renewals 2027.csv', Buffer.from(RENEWALS_CSV));
    await capture('columns');
    await press('Shoot date: Skip');
    await capture('field-sheet');
    await press('Skip this column', 'radio');
    await press('Continue');
    await press('June 3, 2027', 'radio');
    await capture('questions');
    await press('1200', 'radio');
    await press('Preview');
    await capture('preview');
    await scroll(600);
    await capture('preview-scrolled');
    await press('Import 4 tours');
    await capture('summary');
    await press('View tours');
    await capture('list');
  },

  async workbook(context) {
    const { signIn, press, capture } = context;
    await signIn(DEMO_EMAILS.free, '/import');
    await capture('source-full');
    await pickFile(context, 'Tours.xlsx', readFileSync('server/test/cases/import-workbook.xlsx'));
    await press('Read me');
    await capture('no-link-column');
    await press('Tours');
    await press('Continue');
    await press('Preview');
    await capture('preview-free');
  },

  async paste({
    createOwner,
    signIn,
    press,
    fill,
    capture,
    failRequests,
    stallRequests,
    goOffline,
  }) {
    await signIn((await createOwner('free')).email, '/import');
    await press('Paste links');
    await capture('paste-empty');
    await fill('Tour links', ['Our tours:', ...createLinks(400)].join('\n'));
    await capture('paste');
    await press('Preview');
    await capture('paste-preview');
    await press('Back');
    await failRequests('/imports/text/preview');
    await press('Preview');
    await capture('preview-error');
    await stallRequests('/imports/text/preview');
    await press('Retry');
    await capture('preview-loading');
    await press('Back');
    await press('Back');
    await goOffline();
    await capture('offline');
  },
};
