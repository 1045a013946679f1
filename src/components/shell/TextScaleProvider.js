import { useSetting } from '../../hooks/useApp.js';
import { TextScaleContext } from '../../hooks/useTextScale.js';
import { MAX_TEXT_SCALE, TEXT_SCALES } from '../../theme/tokens.js';
import { useSystemTextScale } from './useSystemTextScale';

export function TextScaleProvider({ children }) {
  const scale = useSystemTextScale() * TEXT_SCALES[useSetting('textSize')];
  return <TextScaleContext value={Math.min(MAX_TEXT_SCALE, scale)}>{children}</TextScaleContext>;
}
