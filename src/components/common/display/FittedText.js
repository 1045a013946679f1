import { useTextScale } from '../../../hooks/useTextScale.js';
import { textEms } from '../../../theme/textWidth.js';
import { TYPE } from '../../../theme/tokens.js';
import { AppText } from './AppText.js';

const LARGEST_SCALE = 1.3;
const SHARES = [1, 0.92, 0.85];
const SHARES_ON_ONE_LINE = [...SHARES, 0.78, 0.72, 0.66];
// Widths are known for semibold, and bold is a little wider.
const MARGIN = 1.03;

// A heading that shrinks a little to stay on one line of `room`, and only then wraps. Text that may
// not wrap shrinks as far as a caption's size before it is cut.
export function FittedText({ room, size = 'body', children, ...props }) {
  const wanted = Math.min(LARGEST_SCALE, useTextScale());
  const fontSize = TYPE[size].fontSize * wanted;
  const width = textEms(children) * fontSize * MARGIN;
  const shares =
    props.numberOfLines === 1
      ? SHARES_ON_ONE_LINE.filter((each) => each * fontSize >= TYPE.caption.fontSize)
      : SHARES;
  const share = shares.find((each) => each * width <= room) ?? shares.at(-1) ?? 1;
  return (
    <AppText size={size} maxFontSizeMultiplier={share * wanted} {...props}>
      {children}
    </AppText>
  );
}
