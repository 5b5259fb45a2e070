import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { useApi } from '@/api/use-api';
import { Button, Card, copyText, Icon, type IconName, Text, Touchable } from '@/components';

import { formatCountdown, useSecondsLeft } from '../countdown';
import type { PairedBrowser, PairingCode } from '../queries';

interface CodeRequestProps {
  isRequesting: boolean;
  onRequestCode: () => void;
}

interface PairingCardProps extends CodeRequestProps {
  pairingCode: PairingCode | undefined;
  newBrowser: PairedBrowser | undefined;
}

export function PairingCard({ pairingCode, newBrowser, ...request }: PairingCardProps) {
  if (newBrowser) {
    return (
      <PromptCard
        icon="checkmark-circle"
        title={`${newBrowser.name} is connected`}
        message="Open a page that lists your tours, then click the Panokeep icon."
        buttonLabel="Connect another browser"
        {...request}
      />
    );
  }
  if (pairingCode)
    return <CodeCard key={pairingCode.code} pairingCode={pairingCode} {...request} />;
  return (
    <PromptCard
      icon="extension-puzzle-outline"
      title="Bring your whole library"
      message="Import the tours from any host’s page on your computer. No host login needed."
      buttonLabel="Get a code"
      {...request}
    />
  );
}

interface PromptCardProps extends CodeRequestProps {
  icon: IconName;
  title: string;
  message: string;
  buttonLabel: string;
}

function PromptCard({ icon, title, message, buttonLabel, ...request }: PromptCardProps) {
  const isOffline = useIsOffline();
  return (
    <Card variant="primary" className="gap-4">
      <View className="gap-1" aria-live="polite">
        <View className="flex-row items-center gap-2">
          <Icon name={icon} color="accent" size={22} />
          <Text preset="section" color="surface" className="flex-1">
            {title}
          </Text>
        </View>
        <Text color="on-primary-muted">{message}</Text>
      </View>
      <Button
        variant="light"
        label={buttonLabel}
        isLoading={request.isRequesting}
        disabled={isOffline}
        onPress={request.onRequestCode}
      />
    </Card>
  );
}

function CodeCard({ pairingCode, ...request }: CodeRequestProps & { pairingCode: PairingCode }) {
  const { baseUrl } = useApi();
  const secondsLeft = useSecondsLeft(pairingCode.expiresAtMs);

  if (secondsLeft === 0) {
    return (
      <PromptCard
        icon="time-outline"
        title="That code has expired"
        message="Get a new one when you are at your computer."
        buttonLabel="Get a new code"
        {...request}
      />
    );
  }

  return (
    <Card variant="primary" className="gap-3">
      <View>
        <CopyRow label="Pairing code" value={pairingCode.code} preset="tabTitle" />
        <Text preset="secondary" color="accent" role="timer">
          Works once • expires in {formatCountdown(secondsLeft)}
        </Text>
      </View>
      <View className="h-px bg-primary-fill" />
      <CopyRow label="Server address" value={baseUrl} preset="value" />
    </Card>
  );
}

interface CopyRowProps {
  label: string;
  value: string;
  preset: 'tabTitle' | 'value';
}

function CopyRow({ label, value, preset }: CopyRowProps) {
  return (
    <Touchable
      aria-label={`Copy ${label.toLowerCase()} ${value}`}
      className="min-h-11 flex-row items-center gap-3"
      onPress={() => copyText(value, `${label} copied`)}
    >
      <View className="flex-1 gap-0.5">
        <Text preset="secondary" color="on-primary-muted">
          {label}
        </Text>
        <Text preset={preset} color="surface">
          {value}
        </Text>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-primary-fill">
        <Icon name="copy-outline" color="surface" />
      </View>
    </Touchable>
  );
}
