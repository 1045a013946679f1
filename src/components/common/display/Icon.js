import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../../hooks/useTheme.js';

export function Icon({ name, size = 20, colour = 'ink' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colours[colour]} />;
}
