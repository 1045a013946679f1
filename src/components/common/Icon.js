import Ionicons from '@expo/vector-icons/Ionicons';
import { useLook } from '../../hooks/useLook.js';

export function Icon({ name, size = 20, colour = 'ink' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useLook().colours[colour]} />;
}
