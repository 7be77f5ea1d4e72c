import { useLocalSearchParams } from 'expo-router';

import { SearchScreen } from '@/features/search/SearchScreen';

export default function SearchRoute() {
  const { text } = useLocalSearchParams<{ text?: string }>();
  return <SearchScreen initialText={text} />;
}
