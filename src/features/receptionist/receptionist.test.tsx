import { screen } from '@testing-library/react-native';

import { buildUser } from '@/testing/factories';
import { buildPage, FakeServer } from '@/testing/FakeServer';
import { pressButton, renderApp, typeText } from '@/testing/renderApp';
import { FakeCallRoutes } from '@/testing/testCalls';

let server;

beforeEach(() => {
  server = new FakeServer();
  new FakeCallRoutes(server);
});

describe('a receptionist message', () => {
  const message = {
    id: 'message-1',
    callId: 'call-2',
    status: 'ready',
    callerName: 'Helen Brandt',
    callerNumber: '+12125550134',
    callbackNumber: '+12125550174',
    reason: 'Closing on Friday.',
    urgency: 'high',
    handled: false,
    receivedAt: '2027-01-13T13:52:00Z',
    version: 1,
  };

  beforeEach(() => server.on('GET /receptionist-messages', () => buildPage([message])));

  test('is called back on the number that the caller gave', async () => {
    await renderApp(server, { path: '/calls' });

    await pressButton('Call back');

    expect(server.listRequests('POST /calls')[0].body.phone).toBe(message.callbackNumber);
  });

  test('offers no recording if the caller said nothing', async () => {
    server.on('GET /receptionist-messages', () => buildPage([{ ...message, status: 'empty' }]));

    await renderApp(server, { path: '/calls' });

    await screen.findByText('Hung up without leaving a message.');
    expect(screen.queryByText(/^Recording/)).toBeNull();
  });

  test('leaves the top of Calls once it is handled', async () => {
    const handledMessage = { ...message, handled: true, version: 2 };
    server.on('PUT /receptionist-messages/:id/handled', () => handledMessage);
    await renderApp(server, { path: '/calls' });

    await pressButton('Mark handled');

    expect(screen.queryByText(message.reason)).toBeNull();
  });
});

describe('the receptionist’s script', () => {
  const settings = {
    greeting: 'Thank you for calling.',
    questions: ['May I have your name?', 'Is it urgent?'],
    disclosure: 'I’m an automated receptionist.',
    isSpeechConnected: true,
    isTranscriptionConnected: true,
  };

  beforeEach(async () => {
    server.user = buildUser({ role: 'admin' });
    server.on('GET /admin/receptionist', () => settings);
    server.on('PUT /admin/receptionist', ({ body }) => ({ ...settings, ...body }));
    await renderApp(server, { path: '/admin/receptionist' });
  });

  test('is saved with its questions in the chosen order', async () => {
    await pressButton('Options for question 2');
    await pressButton('Ask earlier');

    await pressButton('Save');

    const [{ body }] = server.listRequests('PUT /admin/receptionist');
    expect(body.questions).toEqual(['Is it urgent?', 'May I have your name?']);
  });

  test('refuses an unknown variable', async () => {
    await typeText('Greeting', 'Hello {first_name}');

    await pressButton('Save');

    expect(screen.getByText(/can go in braces/)).toBeOnTheScreen();
  });
});
