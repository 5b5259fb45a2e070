import { Card, FactList, ScreenHeader, ScrollScreen, Text, type Fact } from '@/components';

const FACTS: Fact[] = [
  {
    icon: 'server-outline',
    title: 'What we keep',
    text: 'Your name, e-mail address and account id from Google, what you and your team enter, your plan, and the results of link checks.',
  },
  {
    icon: 'globe-outline',
    title: 'What visitors see',
    text: 'A published gallery shows your studio’s name and headline, and the title, host, picture and link of the tours you choose. Never clients, prices or dates. It sets no cookies.',
  },
  {
    icon: 'link-outline',
    title: 'What tour hosts see',
    text: 'Our server opens your tour links to fetch their titles and pictures and to check that they work. It never needs your host logins.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'What stays on this phone',
    text: 'A copy of your lists, so that they open without a connection. Signing out erases it.',
  },
  {
    icon: 'download-outline',
    title: 'Yours to take or erase',
    text: 'Export your tours, clients and renewals on any plan, or delete your account, both from Settings.',
  },
];

export function PrivacyScreen() {
  return (
    <ScrollScreen header={<ScreenHeader title="Privacy" />} contentClassName="gap-2 pt-2">
      <Card variant="primary" className="gap-1">
        <Text role="heading" preset="title" color="surface">
          We don’t track you
        </Text>
        <Text color="on-primary-muted">
          No analytics, no advertising identifier and no crash reporting. Your data is used to run
          your studio and nothing else.
        </Text>
      </Card>
      <FactList facts={FACTS} tone="primary" />
    </ScrollScreen>
  );
}
