// The sample photos and logo, as SVG documents.

const PHOTO_SIZE = { width: 1200, height: 900 };
const LOGO_SIZE = { width: 256, height: 256 };

function createSvg({ width, height }: typeof PHOTO_SIZE, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
}

function createCylinderGradient(id: string, edgeColor: string, highlightColor: string): string {
  return `<linearGradient id="${id}">
    <stop stop-color="${edgeColor}"/>
    <stop offset=".35" stop-color="${highlightColor}"/>
    <stop offset="1" stop-color="${edgeColor}"/>
  </linearGradient>`;
}

export function drawWaterHeater(isLeaking: boolean): string {
  const leak = `
    <path d="M560 640q14 90 -6 170h70q-26 -80 -14 -170z" fill="#9a5a26" opacity=".6"/>
    <ellipse cx="640" cy="850" rx="300" ry="36" fill="#5d7f94" opacity=".7"/>`;
  return createSvg(
    PHOTO_SIZE,
    `${createCylinderGradient('tank', '#8e959d', '#f1f3f5')}
    ${createCylinderGradient('copper', '#8a4a22', '#e6a273')}
    <rect width="1200" height="900" fill="#d9d0bf"/>
    <path d="M0 190h1200M0 380h1200M0 570h1200" stroke="#c6bca9" stroke-width="4"/>
    <rect y="760" width="1200" height="140" fill="#8f8b84"/>
    <ellipse cx="620" cy="816" rx="240" ry="28" opacity=".25"/>
    <rect x="495" width="30" height="190" fill="url(#copper)"/>
    <rect x="675" width="30" height="190" fill="url(#copper)"/>
    <rect x="666" y="70" width="110" height="22" rx="11" fill="#c8322b"/>
    <rect x="400" y="170" width="400" height="646" rx="44" fill="url(#tank)"/>
    <rect x="670" y="270" width="90" height="140" rx="4" fill="#f2cf2e"/>
    <path d="M684 300h62M684 330h62M684 360h40" stroke="#333" stroke-width="8"/>
    <rect x="530" y="300" width="100" height="130" rx="10" fill="#4a5058"/>
    <rect x="530" y="540" width="100" height="130" rx="10" fill="#4a5058"/>
    ${isLeaking ? leak : ''}`
  );
}

export function drawHeatingElement(isScaled: boolean): string {
  const loop = 'M360 410H980a40 40 0 0 1 0 80H360';
  const scale = `<path d="${loop}" fill="none" stroke="#d9cba5" stroke-width="48"
    stroke-linecap="round" stroke-dasharray="4 44 30 60 10 38"/>`;
  return createSvg(
    PHOTO_SIZE,
    `<rect width="1200" height="900" fill="${isScaled ? '#56616e' : '#a9794a'}"/>
    <path d="M0 225h1200M0 450h1200M0 675h1200" stroke="black" stroke-width="5" opacity=".15"/>
    <g transform="rotate(-16 600 450)">
      <path d="${loop}" fill="none" stroke="${isScaled ? '#6b3d1c' : '#dfe3e8'}" stroke-width="30"/>
      ${isScaled ? scale : ''}
      <rect x="300" y="372" width="76" height="156" rx="6" fill="#aab0b8"/>
      <path d="M318 372v156M338 372v156M358 372v156" stroke="#6d737b" stroke-width="6"/>
      <rect x="240" y="345" width="64" height="210" rx="10" fill="#c9ced4"/>
      <rect x="160" y="385" width="84" height="130" rx="12" fill="#23262b"/>
    </g>`
  );
}

export const LOGO_DRAWING = createSvg(
  LOGO_SIZE,
  `<rect width="256" height="256" rx="56" fill="#17598a"/>
  <path d="M128 40c40 50 62 82 62 114a62 62 0 0 1 -124 0c0 -32 22 -64 62 -114z" fill="white"/>
  <path d="M100 182v-50l28 30l28 -30v50" fill="none" stroke="#17598a" stroke-width="13"
    stroke-linecap="round" stroke-linejoin="round"/>`
);
