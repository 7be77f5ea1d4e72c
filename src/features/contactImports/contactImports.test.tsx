import { act, screen } from '@testing-library/react-native';

import { buildPage, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { createTestServices } from '@/testing/testServices';

let server;

beforeEach(() => {
  server = new FakeServer();
});

function buildImport(overrides) {
  return {
    id: 'import-1',
    fileName: 'clients.csv',
    status: 'preview',
    columns: [
      { header: 'Cell', example: '2125550134', field: 'phone' },
      { header: 'Since', example: '3/7/1998', field: null },
    ],
    ambiguousDate: null,
    dateOrder: null,
    rowCount: 1000,
    processedCount: 0,
    outcomeCounts: { new: 1000, update: 0, duplicate: 0, rejected: 0 },
    version: 1,
    ...overrides,
  };
}

function openImport(overrides) {
  server.on('GET /contact-imports/:id', () => buildImport(overrides));
  server.on('GET /contact-imports/:id/rows', () => buildPage([]));
  return renderApp(server, { path: '/contacts/imports/import-1' });
}

test('an ambiguous date blocks the import', async () => {
  await openImport({ ambiguousDate: '3/7/1958' });

  expect(await screen.findByText('Choose how to read dates.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('choosing a column sends the new mapping', async () => {
  server.on('PUT /contact-imports/:id/options', () => buildImport({ version: 2 }));
  await openImport();

  await pressButton(/Anniversary/);
  await pressButton(/Since/, 'radio');

  const [request] = server.listRequests('PUT /contact-imports/:id/options');
  expect(request.body.fields).toEqual(['phone', 'anniversary']);
});

test('progress follows the server’s events', async () => {
  await openImport({ status: 'importing' });
  const contactImport = buildImport({ status: 'importing', processedCount: 500, version: 2 });

  act(() => server.publish({ type: 'contact_import.updated', contactImport }));
  await advanceTime(100);

  expect(screen.getByRole('progressbar', { name: 'Import' })).toHaveAccessibilityValue({ now: 50 });
});

describe('a refused file', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices(server);
    services.mediaPicker.pickDocuments.mockResolvedValue([
      { uri: 'file:///a', fileName: 'a.xlsx' },
    ]);
    const body = JSON.stringify({ message: 'Save it as CSV first.' });
    services.fileStorage.upload.mockResolvedValue({ status: 422, body });
    await renderApp(server, { path: '/contacts/imports/new', services });
    await pressButton('Choose a file');
  });

  test('is explained', () => {
    expect(screen.getByText('Save it as CSV first.')).toBeVisible();
  });

  test('leaves no copy on the phone', async () => {
    expect(await services.fileStorage.listKeys()).toEqual([]);
  });
});
