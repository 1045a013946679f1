import { useEffect, useState } from 'react';

async function loadLicences() {
  const { texts, packages } = (await import('../../../assets/licences.json')).default;
  return packages.map(({ name, licence, parts }) => ({
    name,
    licence,
    paragraphs: parts.map((index) => texts[index]),
  }));
}

// They load on first use, which can fail in a browser that has gone offline.
export function useLicences() {
  const [{ licences, failed = false }, setOutcome] = useState({});
  useEffect(() => {
    if (failed) return;
    loadLicences().then(
      (loaded) => setOutcome({ licences: loaded }),
      () => setOutcome({ failed: true }),
    );
  }, [failed]);
  return { licences, failed, retry: () => setOutcome({}) };
}
