// Types kana into the focused field without confirming it, as a Japanese keyboard does.
// The function that it returns confirms a conversion with Enter.
export async function startComposing(page, text) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.imeSetComposition', {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
  });
  return async (converted) => {
    await devtools.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await devtools.send('Input.insertText', { text: converted });
  };
}
