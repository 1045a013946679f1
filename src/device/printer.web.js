import { readFontsWith } from './printFonts.js';

async function base64Of({ uri }) {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`A font was answered with ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

// In a browser, expo-print ignores its HTML and prints the screen. This prints from a hidden frame.
export function createPrinter() {
  let frame = null;
  return {
    readFonts: () => readFontsWith(base64Of),

    async print({ html, width, height }) {
      // A phone's browser reads the frame after print() has returned, so it stays until the next.
      frame?.remove();
      frame = document.createElement('iframe');
      frame.style.cssText = `position: fixed; top: 0; right: 100%; visibility: hidden;
        width: ${width}pt; height: ${height}pt`;
      frame.srcdoc = html;
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      await frame.contentDocument.fonts.ready;
      frame.contentWindow.print();
      return true;
    },
  };
}
