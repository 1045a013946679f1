import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../../hooks/useTextScale.js';

// The width of a screen that would hold as many words at the usual text size.
export const useTextRoom = () => useWindowDimensions().width / useTextScale();
