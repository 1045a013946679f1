import { useWindowDimensions } from 'react-native';
import { NARROW_BELOW, WIDE_FROM } from '../theme/tokens.js';

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

export const useIsNarrow = () => useWindowDimensions().width < NARROW_BELOW;
