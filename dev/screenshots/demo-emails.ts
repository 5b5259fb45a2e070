/** The logins that the server's dev entry seeds. */
export const DEMO_EMAILS = {
  pro: 'maya.chen@lumen.example',
  free: 'theo.park@firstlight.example',
  teamOwner: 'ana.ruiz@atlas.example',
  teamMember: 'sam.okafor@atlas.example',
  invited: 'jo.lind@atlas.example',
  downgraded: 'lena.voss@voss.example',
};
