import { useCallback } from 'react';
import { useApp, useSetting } from '../../hooks/useApp.js';
import { useIsWide } from '../../hooks/useScreenWidth.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { changeSetting } from '../../services/settings.js';
import { TEXT_SCALES } from '../../theme/tokens.js';

// Gives `{ isFolded, onFold }`, or null where the panel stands beside the grid. Until the user has
// chosen, it is folded at the largest text, which needs the whole screen for the grid.
export function usePanelFold() {
  const app = useApp();
  const wide = useIsWide();
  const isLargest = useTextScale() >= TEXT_SCALES.largest;
  const isFolded = useSetting('panelFolded') ?? isLargest;
  const onFold = useCallback((folded) => changeSetting(app, 'panelFolded', folded), [app]);
  return wide ? null : { isFolded, onFold };
}
