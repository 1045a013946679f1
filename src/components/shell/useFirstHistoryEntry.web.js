import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

let isRewritten = false;

// The router writes a browser's first history entry before its screens have keys, so going back
// to it would start them afresh. Any change of state, even an empty one, writes it again.
export function useFirstHistoryEntry() {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isRewritten) navigation.setParams({});
    isRewritten = true;
  }, [navigation]);
}
