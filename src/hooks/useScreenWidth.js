import { useWindowDimensions } from 'react-native';
import { NARROW_BELOW, READABLE_WIDTH, WIDE_FROM } from '../theme/tokens.js';

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

export const useIsNarrow = () => useWindowDimensions().width < NARROW_BELOW;

export const useColumnWidth = () => Math.min(useWindowDimensions().width, READABLE_WIDTH);
