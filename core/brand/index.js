/** Returns the logo, a coin marked D with a bite out of it, as SVG with a 100 by 100 view box. */
export function createLogoSvg(coinColor, markColor) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <path fill="${coinColor}" d="M64 4.1A48 48 0 1 0 97.3 42A13 13 0 0 1 83 30A13.5 13.5 0 0 1 70.5 16A12 12 0 0 1 64 4.1Z"/>
  <path fill="none" stroke="${markColor}" stroke-width="4" stroke-linecap="round" d="M57 14.7A36 36 0 1 0 85.9 48"/>
  <path fill="${markColor}" fill-rule="evenodd" d="M35 32h14a18 18 0 0 1 0 36H35Zm9.5 8.5v19H48.5a9.5 9.5 0 0 0 0-19Z"/>
</svg>`;
}
