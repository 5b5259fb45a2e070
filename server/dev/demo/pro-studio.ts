import { DEMO_ACCOUNTS } from './accounts.ts';
import type { DemoStudio, DemoTour } from './types.ts';

const PAID = { invoiceStatus: 'paid', invoiceTerm: 'current', renewalStatus: 'paid' } as const;

function createClientTours(shared: Partial<DemoTour>, tours: DemoTour[]): DemoTour[] {
  return tours.map((tour) => ({ termMonths: 12, ...shared, ...tour }));
}

export const PRO_STUDIO: DemoStudio = {
  studio: {
    name: 'Lumen Tours',
    slug: 'lumen-tours',
    plan: 'pro',
    galleryPublished: true,
    galleryHeadline: 'Spaces you can walk through',
  },
  planDaysLeft: 1200,
  ownerEmail: DEMO_ACCOUNTS.pro.email,
  clients: [
    {
      name: 'Oakline Realty',
      company: 'Oakline Property Group',
      email: 'accounts@oakline.example',
      phone: '+1 555 0142',
      notes: 'Needs a PO number on invoices',
    },
    { name: 'Crestview Homes', email: 'billing@crestview.example', phone: '+1 555 0117' },
    { name: 'Meridian Offices', company: 'Meridian Workspace', email: 'ap@meridian.example' },
    { name: 'Linden Suites', email: 'office@linden.example', phone: '+1 555 0163' },
    { name: 'Northside Gallery', email: 'hello@northside.example', notes: 'Billed in euros' },
    { name: 'Juniper Group', company: 'Juniper Hospitality', email: 'finance@juniper.example' },
    { name: 'Pine Ridge Rentals', phone: '+1 555 0188' },
  ],
  tours: [
    ...createClientTours({ clientName: 'Oakline Realty', renewalPrice: '120.00' }, [
      {
        title: 'Smith loft',
        daysLeft: 5,
        invoiceStatus: 'to_invoice',
        renewalStatus: 'paid',
        inGallery: true,
      },
      { title: '12 Alder Street', daysLeft: 18, inGallery: true },
      { title: 'Cannery Row loft', daysLeft: 96, ...PAID },
      { title: '7 Orchard Close', daysLeft: 171 },
      { title: 'Foundry loft 3B', daysLeft: 233, ...PAID },
      { title: '31 Mill Lane', daysLeft: -40, isArchived: true, notes: 'Sold in the autumn.' },
    ]),
    ...createClientTours(
      { clientName: 'Crestview Homes', host: 'iguide', renewalPrice: '180.00' },
      [
        { title: '48 Harbour View', daysLeft: -3, invoiceStatus: 'to_invoice', inGallery: true },
        { title: 'Seacliff villa', daysLeft: 64, ...PAID },
        { title: 'The Aspen show home', daysLeft: 78, termMonths: 6, renewalPrice: '95.00' },
        { title: '5 Larkspur Way', daysLeft: 150 },
        { title: 'Bayfield villa', daysLeft: 205, ...PAID },
        {
          title: 'The Cedar show home',
          daysLeft: 288,
          isSoft404: true,
          url: 'https://removed.example/cedar-show-home',
        },
      ],
    ),
    ...createClientTours(
      { clientName: 'Meridian Offices', host: 'realsee', renewalPrice: '240.00' },
      [
        { title: 'Meridian, floor 9', daysLeft: 21, invoiceStatus: 'invoiced', inGallery: true },
        { title: 'Meridian, floor 4', daysLeft: 52, ...PAID },
        { title: 'Meridian boardroom', daysLeft: 119 },
        { title: 'Dockside office hub', daysLeft: 144, ...PAID },
        { title: 'Meridian, floor 12', daysLeft: 158 },
        { title: 'Quayside office suite', daysLeft: 247, ...PAID },
        {
          title: 'Meridian lobby',
          daysLeft: 341,
          invoiceStatus: 'invoiced',
          invoiceTerm: 'current',
          renewalStatus: 'invoiced',
        },
      ],
    ),
    ...createClientTours({ clientName: 'Linden Suites', renewalPrice: '90.00' }, [
      { title: 'Linden Suites, room 2', daysLeft: 27, ...PAID },
      { title: 'Linden Suites, room 4', daysLeft: 58, ...PAID },
      { title: 'Linden Suites, room 7', daysLeft: 58, ...PAID },
      { title: 'Linden breakfast café', daysLeft: 73 },
      { title: 'Linden garden suite', daysLeft: 112, termMonths: 6, renewalPrice: '50.00' },
      { title: 'Linden penthouse loft', daysLeft: 163, renewalPrice: '150.00', ...PAID },
      { title: 'Linden family suite', daysLeft: 262 },
      {
        title: 'Linden Suites, room 11',
        daysLeft: 356,
        invoiceStatus: 'to_invoice',
        renewalStatus: 'to_invoice',
      },
    ]),
    ...createClientTours(
      { clientName: 'Northside Gallery', host: 'realsee', renewalPrice: '140.00', currency: 'EUR' },
      [
        { title: 'Northside Gallery', daysLeft: 98, inGallery: true, ...PAID },
        { title: 'Northside print gallery', daysLeft: 189 },
        { title: 'Winter exhibition', daysLeft: 310, renewalPrice: '86.40' },
      ],
    ),
    ...createClientTours(
      { clientName: 'Juniper Group', host: 'cloudpano', renewalPrice: '150.00' },
      [
        {
          title: 'Juniper Café',
          daysLeft: 142,
          health: 'offline',
          url: 'https://offline.example/juniper-cafe',
          ...PAID,
        },
        { title: 'Juniper Bistro', daysLeft: 152, ...PAID },
        { title: 'Juniper test kitchen', daysLeft: 196 },
        {
          title: 'Café Müller',
          daysLeft: 224,
          health: 'unknown',
          url: 'https://challenge.example/cafe-mueller',
        },
        { title: 'Juniper rooftop café', daysLeft: 275, renewalPrice: null },
      ],
    ),
    ...createClientTours(
      { clientName: 'Pine Ridge Rentals', host: 'cloudpano', renewalPrice: '110.00' },
      [
        { title: 'Pine Ridge cabin', daysLeft: 242, inGallery: true, ...PAID },
        { title: 'Eagle Rock cabin', daysLeft: 44 },
        { title: 'Fern Hollow cabin', daysLeft: 85, ...PAID },
        { title: 'Lakeside lodge', daysLeft: 131, termMonths: 24, renewalPrice: '200.00' },
        { title: 'Trailhead cabin', daysLeft: 180 },
        { title: 'Summit lodge', daysLeft: 251, ...PAID },
        { title: 'Birchwood cabin', daysLeft: 299 },
        { title: 'Old Mill cabin', daysLeft: 326, ...PAID },
      ],
    ),
    { title: 'Kiln Yard office', source: 'extension', host: 'cloudpano' },
    { title: 'Lumen studio office', host: 'other', daysLeft: 214, termMonths: 12 },
    { title: '220 Birch Avenue', source: 'extension' },
    { title: '9 Quarry Lane', source: 'extension' },
    { title: 'Willow Park kitchen', source: 'extension', host: 'iguide' },
    { title: 'Riverside loft', source: 'extension', host: 'other' },
  ],
};
