import { useTextScale } from '../../../hooks/useTextScale.js';
import { textEms } from '../../../theme/textWidth.js';
import { TYPE } from '../../../theme/tokens.js';
import { AppText } from './AppText.js';

const LARGEST_SCALE = 1.3;
const SHARES = [1, 0.92, 0.85];
// Widths are known for semibold, and bold is a little wider.
const MARGIN = 1.03;

// A heading that shrinks a little to stay on one line of `room`, and only then wraps.
export function FittedText({ room, size = 'body', children, ...props }) {
  const wanted = Math.min(LARGEST_SCALE, useTextScale());
  const width = textEms(children) * TYPE[size].fontSize * wanted * MARGIN;
  const share = SHARES.find((each) => each * width <= room) ?? SHARES.at(-1);
  return (
    <AppText size={size} maxFontSizeMultiplier={share * wanted} {...props}>
      {children}
    </AppText>
  );
}
