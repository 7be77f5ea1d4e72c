import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { restoreCache, saveCache } from './persistedCache';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const LARGE_LIST = Array.from({ length: 2000 }, () => ({ text: '語😀'.repeat(200) }));

function saveList(list) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['list'], list);
  return saveCache('user-1', queryClient, 7);
}

async function restoreList() {
  const queryClient = new QueryClient();
  await restoreCache('user-1', queryClient);
  return queryClient.getQueryData(['list']);
}

async function listStoredEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

test('a query larger than one stored value is restored', async () => {
  await saveList(LARGE_LIST);

  expect(await restoreList()).toEqual(LARGE_LIST);
});

test('no stored value exceeds what Android can read', async () => {
  await saveList(LARGE_LIST);

  const sizes = (await listStoredEntries()).map(([, value]) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('an interrupted save is discarded', async () => {
  await saveList(LARGE_LIST);
  const previousEntries = await listStoredEntries();
  await saveList(LARGE_LIST);

  await AsyncStorage.multiSet(previousEntries.slice(1));

  expect(await restoreList()).toBeUndefined();
});
