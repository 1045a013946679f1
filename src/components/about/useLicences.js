import { useLoaded } from '../../hooks/useLoaded.js';

async function loadLicences() {
  const { texts, packages } = (await import('../../../assets/licences.json')).default;
  return packages.map(({ name, licence, parts }) => ({
    name,
    licence,
    paragraphs: parts.map((index) => texts[index]),
  }));
}

export const useLicences = () => useLoaded(loadLicences);
