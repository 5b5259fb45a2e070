export const DEMO_ACCOUNTS = {
  pro: {
    email: 'maya.chen@lumen.example',
    label: 'Lumen Tours',
    description: 'Pro plan, 48 tours in every state',
  },
  free: {
    email: 'theo.park@firstlight.example',
    label: 'First Light 360',
    description: 'Free plan, all 10 tours used',
  },
  teamOwner: {
    email: 'ana.ruiz@atlas.example',
    label: 'Atlas Spatial',
    description: 'Studio plan, owner of a team',
  },
  teamMember: {
    email: 'sam.okafor@atlas.example',
    label: 'Atlas Spatial',
    description: 'Studio plan, team member',
  },
  invited: {
    email: 'jo.lind@atlas.example',
    label: 'Invited',
    description: 'No studio yet, invited to Atlas Spatial',
  },
  downgraded: {
    email: 'lena.voss@voss.example',
    label: 'Voss Panoramas',
    description: 'Expired Pro plan, 4 read-only tours',
  },
};
