import { DEMO_ACCOUNTS } from './accounts.ts';
import type { DemoStudio, DemoTour } from './types.ts';

const HOSTS = ['matterport', 'iguide', 'cloudpano', 'realsee'] as const;
const TITLES = [
  'Maple Street loft',
  'Corner Café',
  'Hillside villa',
  'Harbor office',
  'Elm Court kitchen',
  'Spruce cabin',
  'Eastgate gallery',
  'Rosewood suite',
  'Tannery loft',
  '14 Poplar Drive',
  'Station Café',
  'Granite Point villa',
  'Beacon office',
  'Clearwater cabin',
];

function createTours(tourCount: number, clientNames: string[] = []): DemoTour[] {
  return TITLES.slice(0, tourCount).map((title, index) => ({
    title,
    host: HOSTS[index % HOSTS.length],
    clientName: clientNames[index % clientNames.length],
    daysLeft: index === 7 ? undefined : 12 + index * 26,
    termMonths: 12,
    renewalPrice: `${90 + (index % 3) * 30}.00`,
    inGallery: index < 3,
  }));
}

export const FREE_STUDIO: DemoStudio = {
  studio: { name: 'First Light 360', slug: 'first-light' },
  ownerEmail: DEMO_ACCOUNTS.free.email,
  clients: [],
  tours: createTours(10).map((tour) => ({ ...tour, health: 'unknown' })),
};

export const TEAM_STUDIO: DemoStudio = {
  studio: { name: 'Atlas Spatial', slug: 'atlas-spatial', plan: 'studio', accentHex: '#1d4ed8' },
  planDaysLeft: 1200,
  ownerEmail: DEMO_ACCOUNTS.teamOwner.email,
  memberEmails: [DEMO_ACCOUNTS.teamMember.email, 'priya.nair@atlas.example'],
  clients: [
    { name: 'Harborview Estates', email: 'accounts@harborview.example' },
    { name: 'Stonegate Hotels', email: 'billing@stonegate.example', phone: '+1 555 0129' },
  ],
  tours: createTours(12, ['Harborview Estates', 'Stonegate Hotels']),
};

export const DOWNGRADED_STUDIO: DemoStudio = {
  studio: { name: 'Voss Panoramas', slug: 'voss-panoramas', plan: 'pro' },
  planDaysLeft: -9,
  ownerEmail: DEMO_ACCOUNTS.downgraded.email,
  clients: [{ name: 'Lindenhof GmbH', email: 'buchhaltung@lindenhof.example' }],
  tours: createTours(14, ['Lindenhof GmbH']),
};
