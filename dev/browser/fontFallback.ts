import { typeface } from '@gistling/mobile/src/theme/tokens';

const SANS_SERIF = ['Arial', 'Roboto', 'DejaVu Sans'].map((name) => `local("${name}")`).join();

/**
 * For letters that the bundled fonts lack, a phone falls back to a sans-serif and a browser to a
 * serif.
 */
export function fallBackToSansSerif(): void {
  const { code, ...bundled } = typeface;
  const rules = Object.values(bundled).map(
    (family) =>
      `@font-face { font-family: ${family}; src: ${SANS_SERIF}; unicode-range: U+100-FFFF }`,
  );
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: rules.join('') }),
  );
}
