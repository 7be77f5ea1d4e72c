import { createFirm } from '../support/api';
import { createChat } from '../support/chats';
import { expect, getText, openApp, test } from '../support/fixtures';

const CHAT_COUNT = 120;
const CHAT_NAME = /^Chat \d+$/;
// Less than half the list's height. After a long jump, the list mounts rows where it predicts that
// the scroll will end, and not those in between.
const SCROLL_STEP = 300;

/** Returns the mounted rows' names from top to bottom. */
function listMountedNames(page) {
  return getText(page, CHAT_NAME).evaluateAll((elements) =>
    // The list recycles its rows out of DOM order.
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.textContent),
  );
}

test('scrolling the Team tab loads all 120 chats, with pinned chats first', async ({ page }) => {
  const [advisor, teammate] = await createFirm(['Alex Morgan', 'Jordan Park']);
  for (let index = 0; index < CHAT_COUNT; index += 1) {
    const type = index % 2 === 0 ? 'group' : 'channel';
    const chat = await createChat(advisor, type, `Chat ${index}`, [teammate]);
    if (index < 2) await advisor.callApi('PUT', `/chats/${chat.id}/pin`, { isPinned: true });
  }
  await openApp(page, advisor, '/team');
  await getText(page, 'Chat 118').hover();

  const seenNames = new Set();
  await expect(async () => {
    for (const name of await listMountedNames(page)) seenNames.add(name);
    await page.mouse.wheel(0, SCROLL_STEP);
    expect(seenNames.size).toBe(CHAT_COUNT);
  }).toPass({ intervals: [100] });

  expect([...seenNames].slice(0, 3)).toEqual(['Chat 1', 'Chat 0', 'Chat 118']);
});
