import { useTheme } from '../../hooks/useTheme.js';

// A month has some 250 of these. Plain elements need no hooks, listeners or class lookups,
// and the browser itself gives a button its keys, focus ring and pressed state.
// Japanese punctuation keeps the full width that was worked out for it. The ring ends half a pixel
// early, or rounding can put its foot under the next week's line.

const rulesFor = ({ colours, tints }) => `
  .day {
    position: absolute; box-sizing: border-box; margin: 0; padding: 0;
    border: 0 solid ${colours.line}; background: none; text-align: left; outline-offset: -3px;
    cursor: pointer; user-select: none; -webkit-user-select: none;
    contain: size layout style; text-spacing-trim: space-all;
  }
  .day:active { background-color: ${tints.accent} !important; }
  .day > * {
    position: absolute; box-sizing: border-box; border: 0 solid;
    white-space: pre; pointer-events: none;
  }
  .day > .name-1 { overflow: clip; text-overflow: ellipsis; }
  .day > .name-2 {
    overflow: clip; white-space: normal;
    display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2;
  }
  .day > .ring { inset: -1px 0 0.5px; border: 1.5px solid ${colours.accent}; border-radius: 8px; }
`;

export const CellRules = () => <style>{rulesFor(useTheme())}</style>;

export function CellButton({ testID, label, selected, onPress, ...props }) {
  return (
    <button
      type="button"
      role="button"
      className="day"
      data-testid={testID}
      aria-label={label}
      aria-pressed={selected}
      tabIndex={selected ? 0 : -1}
      onClick={onPress}
      {...props}
    />
  );
}

export function CellText({ lines, isBand, style, children }) {
  return (
    <span
      className={lines && `name-${lines}`}
      data-testid={isBand && 'band'}
      style={{ ...style, lineHeight: `${style.lineHeight}px` }}
    >
      {children}
    </span>
  );
}

export const CellSign = 'span';

export const CellRing = () => <span className="ring" />;
