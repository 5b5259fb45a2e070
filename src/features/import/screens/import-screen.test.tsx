import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import PickerSelect from 'react-native-picker-select';

import { buildMe, buildStudio } from '../../../../test/api/account-factory';
import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { buildLayout, buildReport } from '../../../../test/api/import-factory';
import { buildTour } from '../../../../test/api/tour-factory';
import { setAirplaneMode } from '../../../../test/network';
import { fillField, getCurrentRoute, press, renderApp } from '../../../../test/render-app';

jest.mock('expo-clipboard');

const LINK = 'https://tours.example/1';
const DATE_QUESTION = {
  example: '06/03/2027',
  choices: [
    { format: 'day_first', value: '2027-03-06' },
    { format: 'month_first', value: '2027-06-03' },
  ],
  answer: null,
};

const openImport = (server = createFakeServer()) => renderApp({ server, route: ['Import'] });

async function previewText(server = createFakeServer()) {
  await openImport(server);
  await press('Paste links');
  await fillField('Tour links', LINK);
  await press('Preview');
  return server;
}

async function pickFile(server = createFakeServer(), content = 'Link') {
  const { services } = await openImport(server);
  services.files.setPickedFile('Tours.csv', content);
  await press('Pick a spreadsheet');
  return server;
}

const pickFileWithLayout = (layout) =>
  pickFile(createFakeServer({ spreadsheetLayout: buildLayout(layout) }));

const previewReport = (...reportArguments) =>
  previewText(createFakeServer({ importReport: buildReport(...reportArguments) }));

const getLastOptions = (server, path) => server.getRequests('post', path).at(-1).body.options;

describe('choosing a source', () => {
  it('opens the Extension screen', async () => {
    await openImport();

    await press('Use the browser extension');

    expect(getCurrentRoute().name).toBe('Extension');
  });

  it('sends nothing when the picker is dismissed', async () => {
    const { server } = await openImport();

    await press('Pick a spreadsheet');

    await screen.findByRole('button', { name: 'Pick a spreadsheet', disabled: false });
    expect(server.getRequests('post', '/imports/spreadsheet/preview')).toEqual([]);
  });

  it('refuses a file of more than 5 MB without uploading it', async () => {
    const server = await pickFile(createFakeServer(), Buffer.alloc(5 * 1024 * 1024 + 1));

    expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
    expect(server.getRequests('post', '/imports/spreadsheet/preview')).toEqual([]);
  });

  it('shows why the server could not read the file', async () => {
    const server = createFakeServer();
    server.fail('post', '/imports/spreadsheet/preview', createProblem(400, 'Save it as UTF-8.'));

    await pickFile(server);

    expect(await screen.findByText('Save it as UTF-8.')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await openImport();

    await act(async () => setAirplaneMode(true));

    expect(await screen.findByText('Importing needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Paste links' })).toBeDisabled();
  });

  it('is locked for a member whose plan has no members', async () => {
    const studio = buildStudio({ isReadOnly: true });

    await openImport(createFakeServer({ studio, me: buildMe({ role: 'member' }) }));

    expect(await screen.findByRole('button', { name: 'Pick a spreadsheet' })).toBeDisabled();
  });
});

describe('pasting links', () => {
  it('appends the clipboard on a new line', async () => {
    jest.mocked(getStringAsync).mockResolvedValueOnce('https://tours.example/2');
    await openImport();
    await press('Paste links');
    await fillField('Tour links', LINK);

    await press('Paste from clipboard');

    expect(screen.getByLabelText('Tour links')).toHaveDisplayValue(
      `${LINK} https://tours.example/2`,
    );
  });

  it('keeps the text after going back from the preview', async () => {
    await previewText();

    await press('Back');

    expect(await screen.findByLabelText('Tour links')).toHaveDisplayValue(LINK);
  });

  it('asks before leaving with text that was not imported', async () => {
    await previewText();
    await press('Back');
    await press('Back');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('matching columns', () => {
  it('moves a field from one column to another', async () => {
    const server = await pickFile();

    await press('Place: Skip');
    await press('Title', 'radio');
    await press('Continue');
    await press('Import 1 tour');

    expect(getLastOptions(server, '/imports/spreadsheet').fields).toEqual([null, 'url', 'title']);
  });

  it('asks for the link column when none was found', async () => {
    await pickFileWithLayout({ hasLinkColumn: false });

    expect(await screen.findByText('Which column has the links?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('reads the sheet that the user picks', async () => {
    const server = await pickFileWithLayout({ sheetNames: ['2026', '2027'], sheetName: '2026' });

    await press('2027');

    expect(getLastOptions(server, '/imports/spreadsheet/preview')).toEqual({ sheetName: '2027' });
  });
});

describe('questions', () => {
  it('requires an answer before the preview', async () => {
    await pickFileWithLayout({ dateQuestion: DATE_QUESTION });

    await press('Continue');

    expect(await screen.findByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it('imports with the chosen date order', async () => {
    const server = await pickFileWithLayout({ dateQuestion: DATE_QUESTION });
    await press('Continue');

    await press('June 3, 2027', 'radio');
    await press('Preview');
    await press('Import 1 tour');

    expect(getLastOptions(server, '/imports/spreadsheet').dateOrder).toBe('month_first');
  });

  it('imports with the currency chosen for a sign', async () => {
    const server = await pickFileWithLayout({ currencies: [{ sign: '$', currency: 'USD' }] });
    await press('Continue');
    await waitFor(() => expect(screen.UNSAFE_getByType(PickerSelect).props.items).not.toEqual([]));

    await act(async () => fireEvent(screen.getByTestId('Currency picker'), 'valueChange', 'EUR'));
    await press('Preview');
    await press('Import 1 tour');

    expect(getLastOptions(server, '/imports/spreadsheet').currencies).toEqual([
      { sign: '$', currency: 'EUR' },
    ]);
  });
});

describe('the preview', () => {
  it("shows a row's number, outcome and cause", async () => {
    await previewReport([{ outcome: 'invalid', hostName: null, messages: ['No link.'] }]);

    expect(await screen.findByLabelText('Row 2, Tour 1, Can’t import, No link.')).toBeOnTheScreen();
  });

  it('filters the rows by outcome', async () => {
    await previewReport([{}, { outcome: 'existing' }, {}]);

    await press('Already there 1');

    expect(screen.getAllByTestId('preview-row')).toHaveLength(1);
  });

  it('renders only the visible rows of 5,000', async () => {
    await previewReport(Array(5000).fill({}));

    expect((await screen.findAllByTestId('preview-row')).length).toBeLessThan(50);
  });

  it('leads to Plans when rows are over the limit', async () => {
    await previewReport([{ outcome: 'over_limit' }]);

    await press('See plans');

    expect(getCurrentRoute().name).toBe('Plans');
  });

  it('says that client columns are skipped on Free', async () => {
    await previewReport([{}], { areClientsSkipped: true });

    expect(await screen.findByText(/Client columns are skipped/)).toBeOnTheScreen();
  });

  it('cannot be confirmed when nothing would change', async () => {
    await previewReport([{ outcome: 'existing' }]);

    expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('loads on Retry after a failure', async () => {
    const server = createFakeServer();
    const restore = server.fail('post', '/imports/text/preview', createProblem(500, 'Failed.'));
    await previewText(server);
    await screen.findByText('Failed.');
    restore();

    await press('Retry');

    expect(await screen.findByText('Tour 1')).toBeOnTheScreen();
  });

  it('stays open when the import fails', async () => {
    const server = await previewText();
    server.fail('post', '/imports/text', createProblem(500, 'Failed.'));

    await press('Import 1 tour');

    expect(await screen.findByText('Failed.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 tour' })).toBeEnabled();
  });
});

describe('the summary', () => {
  it('counts the new tours that have no term date', async () => {
    await previewReport([{}, {}, { values: { termEndDate: '2027-03-15' } }]);

    await press('Import 3 tours');

    expect(await screen.findByText('2 tours without a term date')).toBeOnTheScreen();
  });

  it('leads to the list, which shows the imported tour', async () => {
    const server = await previewText();
    server.state.tours = [buildTour({ title: 'Imported loft' })];
    await press('Import 1 tour');

    await press('View tours');

    expect(await screen.findByText('Imported loft')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Attention');
  });
});
