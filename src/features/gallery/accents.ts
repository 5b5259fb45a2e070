export const ACCENT_SWATCHES = [
  { name: 'Forest', hex: '#274b46' },
  { name: 'Blue', hex: '#1d4ed8' },
  { name: 'Violet', hex: '#7c3aed' },
  { name: 'Rust', hex: '#c2410c' },
  { name: 'Gold', hex: '#e4c947' },
  { name: 'Black', hex: '#191313' },
];
