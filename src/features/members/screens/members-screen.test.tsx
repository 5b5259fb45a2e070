import { screen, waitFor } from '@testing-library/react-native';

import { buildMe, buildStudio } from '../../../../test/api/account-factory';
import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { buildInvite, buildMember } from '../../../../test/api/member-handlers';
import { setAirplaneMode } from '../../../../test/network';
import { fillField, press, renderApp } from '../../../../test/render-app';

function renderMembers({ plan = 'studio', ...state } = {}) {
  const server = createFakeServer({ studio: buildStudio({ plan }), ...state });
  return renderApp({ server, route: ['Members'] });
}

async function sendInvitation(email) {
  await press('Invite someone');
  await fillField('E-mail address', email);
  await press('Send invitation');
}

async function chooseInviteAction(label) {
  await press('Options for jo@northlens.example');
  await press(label);
}

describe('list', () => {
  it('counts members and invitations as seats', async () => {
    await renderMembers({ teammates: [buildMember()], invites: [buildInvite()] });

    expect(await screen.findByText('3 of 10 seats used')).toBeOnTheScreen();
  });

  it('tells a member why they cannot manage the team', async () => {
    await renderMembers({
      me: buildMe({ role: 'member' }),
      teammates: [buildMember()],
      invites: [buildInvite()],
    });

    expect(
      await screen.findByText('Only the studio’s owner can invite and remove members.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Invite|Remove|Options/ })).toBeNull();
  });

  it.each(['free', 'pro'])('leads to the Studio plan on %s', async (plan) => {
    await renderMembers({ plan });
    await screen.findByText('Work as a team');

    await press('See plans');

    expect(await screen.findByRole('radio', { name: 'Studio' })).toBeChecked();
  });

  it('keeps members removable after a downgrade, without inviting', async () => {
    await renderMembers({ plan: 'pro', teammates: [buildMember()] });

    expect(await screen.findByRole('button', { name: 'Remove Sam Okafor' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
  });

  it('disables changes while offline', async () => {
    await renderMembers({ teammates: [buildMember()] });
    const removeButton = await screen.findByRole('button', { name: 'Remove Sam Okafor' });

    setAirplaneMode(true);

    await waitFor(() => expect(removeButton).toBeDisabled());
    expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
  });

  it('loads again after a failure', async () => {
    const server = createFakeServer({ studio: buildStudio({ plan: 'studio' }) });
    const restoreRoute = server.fail('get', '/members');
    await renderApp({ server, route: ['Members'] });
    await screen.findByText('Server error.');
    restoreRoute();

    await press('Retry');

    expect(await screen.findByText('Maya Chen (you)')).toBeOnTheScreen();
  });
});

describe('inviting', () => {
  it('lists the new invitation', async () => {
    await renderMembers();

    await sendInvitation(' al@northlens.example ');

    expect(await screen.findByText('al@northlens.example')).toBeOnTheScreen();
  });

  it('refuses text that is not an address', async () => {
    const { server } = await renderMembers();

    await sendInvitation('al');

    expect(
      await screen.findByText('Enter an e-mail address, such as name@example.com.'),
    ).toBeOnTheScreen();
    expect(server.getRequests('post', '/invites')).toEqual([]);
  });

  it("shows the server's refusal and keeps the address", async () => {
    const { server } = await renderMembers();
    server.fail('post', '/invites', createProblem(409, 'This address already has an invitation.'));

    await sendInvitation('jo@northlens.example');

    expect(await screen.findByText('This address already has an invitation.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('jo@northlens.example');
  });

  it('says when the e-mail was not sent', async () => {
    const { server } = await renderMembers();
    server.on('post', '/invites', ({ body }) => buildInvite({ ...body, isEmailSent: false }));

    await sendInvitation('al@northlens.example');

    expect(
      await screen.findByText('The invitation is saved. Pass it on yourself.'),
    ).toBeOnTheScreen();
  });

  it('is disabled when the team is full', async () => {
    await renderMembers({
      teammates: Array.from({ length: 8 }, () => buildMember()),
      invites: [buildInvite()],
    });

    expect(await screen.findByText(/Your team is full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
  });
});

describe('an invitation', () => {
  it('can be shared', async () => {
    const { services } = await renderMembers({ invites: [buildInvite({ shareText: 'Join us' })] });

    await chooseInviteAction('Share invitation');

    await waitFor(() => expect(services.shareText).toHaveBeenCalledWith({ message: 'Join us' }));
  });

  it('can be e-mailed again', async () => {
    const { server } = await renderMembers({ invites: [buildInvite()] });

    await chooseInviteAction('Send e-mail again');

    expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
    expect(server.getRequests('post', '/invites/{id}/resend')).toHaveLength(1);
  });

  it('can be revoked', async () => {
    await renderMembers({ invites: [buildInvite()] });

    await chooseInviteAction('Revoke invitation');

    expect(await screen.findByText('1 of 10 seats used')).toBeOnTheScreen();
  });
});

describe('removing a member', () => {
  it('takes them off the list after confirmation', async () => {
    await renderMembers({ teammates: [buildMember()] });

    await press('Remove Sam Okafor');
    await press('Remove member');

    expect(await screen.findByText('1 of 10 seats used')).toBeOnTheScreen();
  });

  it('shows a failure in the confirmation', async () => {
    const { server } = await renderMembers({ teammates: [buildMember()] });
    server.fail('delete', '/members/{id}');

    await press('Remove Sam Okafor');
    await press('Remove member');

    expect(await screen.findByText('Server error.')).toBeOnTheScreen();
  });
});
