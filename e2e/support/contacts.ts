import { randomUUID } from 'node:crypto';

import { getButton } from './fixtures';

export function createContact(member, details) {
  return member.callApi('POST', '/contacts', { id: randomUUID(), ...details });
}

export async function chooseCsvFile(page, lines) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await chooserPromise).setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer });
}
