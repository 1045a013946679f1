import { useNavigation, useRouter } from 'expo-router';

export function useGoBack() {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    // A second tap lands while this screen is already sliding away.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
