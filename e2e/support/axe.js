import AxeBuilder from '@axe-core/playwright';

const matters = ({ impact, tags }) =>
  ['serious', 'critical'].includes(impact) || tags.includes('wcag2a') || tags.includes('wcag2aa');

/** What axe finds on the page that is serious or breaks WCAG's level AA. */
export async function accessFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.filter(matters).map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
