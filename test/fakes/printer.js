// What was printed gathers in `jobs`. Set `failsToPrint` or `lacksFonts` to make it refuse.
export function createFakePrinter() {
  let dialogIsOpen = false;

  const printer = {
    jobs: [],
    failsToPrint: false,
    lacksFonts: false,

    async readFonts() {
      if (printer.lacksFonts) throw new Error('Unable to download asset');
      return [400, 600].map((weight) => ({ weight, base64: btoa(`font ${weight}`) }));
    },

    async print({ html, width, height }) {
      if (!html) throw new Error('Must provide either `html` or `uri` to print');
      if (![width, height].every(Number.isInteger)) throw new Error('Android takes whole points');
      const markup = html.replace(/<text[^>]*>[^<]*<\/text>/g, '');
      if (/\b(src|href)=|url\((?!data:)/.test(markup)) throw new Error('iOS loads no local files');
      if (dialogIsOpen) throw new Error('Another print request is already in progress');
      dialogIsOpen = true;
      await Promise.resolve();
      dialogIsOpen = false;
      if (printer.failsToPrint) throw new Error('Printing job encountered an error');
      printer.jobs.push({ html, width, height });
      return true;
    },
  };
  return printer;
}
