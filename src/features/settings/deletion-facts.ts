import type { Me, Studio } from '@/api/account';
import type { Fact } from '@/components';
import { formatCount } from '@/lib/pluralize';

function listMemberFacts(studio: Studio): Fact[] {
  return [
    {
      icon: 'people-outline',
      title: `Your access to ${studio.name}`,
      text: 'To come back, you need a new invitation.',
    },
    {
      icon: 'albums-outline',
      tone: 'primary',
      title: 'The studio’s records stay',
      text: 'Your team keeps the tours, clients and renewals that you added.',
    },
  ];
}

function listOwnerFacts(studio: Studio): Fact[] {
  const otherMemberCount = studio.memberCount - 1;
  const facts: (Fact | false)[] = [
    {
      icon: 'albums-outline',
      title: `${studio.name} and its ${formatCount(studio.tourCount, 'tour')}`,
      text: 'With every client, renewal and alert. The tours themselves stay on their hosts.',
    },
    {
      icon: 'images-outline',
      title: 'Your gallery',
      text: `Links that end in /g/${studio.slug} stop working.`,
    },
    otherMemberCount > 0 && {
      icon: 'people-outline',
      title: `Access for ${formatCount(otherMemberCount, 'member')}`,
      text: 'They are signed out, and their accounts are deleted with the studio.',
    },
    studio.hasPaidFeatures && {
      icon: 'card-outline',
      title: 'Your paid plan',
      text: 'Deleting does not cancel a subscription. Cancel it where you bought it.',
    },
  ];
  return facts.filter((fact) => fact !== false);
}

/** Lists what deleting the account of `me` removes. */
export function listDeletionFacts(me: Me, studio: Studio): Fact[] {
  return [
    {
      icon: 'person-outline',
      title: 'Your account',
      text: `${me.email}, with its alerts, calendar feed and connected browsers.`,
    },
    ...(me.role === 'owner' ? listOwnerFacts(studio) : listMemberFacts(studio)),
  ];
}
