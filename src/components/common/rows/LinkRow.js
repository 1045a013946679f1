import { useRouter } from 'expo-router';
import { Row } from './Row.js';

export function LinkRow({ href, icon, ...props }) {
  const router = useRouter();
  return <Row look={{ icon }} onPress={() => router.navigate(href)} {...props} />;
}
