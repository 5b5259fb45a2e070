import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useStudio, type Studio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { Button, Notice, openLink, playHaptic, showToast, Text } from '@/components';
import { PurchaseError } from '@/services/billing';

import { createPlanRequestUrl, isHigherPlan } from '../plan-choice';
import {
  describeExcess,
  describePurchaseError,
  formatPlanExpiry,
  PLAN_NAMES,
  type PlanCatalog,
  type PlanLimits,
} from '../plan-labels';
import { usePurchasePlan } from '../queries';

interface PlanActionProps {
  catalog: PlanCatalog;
  limits: PlanLimits;
}

function Caption({ text }: { text: string }) {
  return (
    <Text preset="secondary" color="text-muted" className="text-center">
      {text}
    </Text>
  );
}

function describeReturnToFree(studio: Studio): string {
  const expiry = formatPlanExpiry(studio);
  return expiry
    ? `Unless your plan is renewed, you return to Free on ${expiry}. Nothing is deleted.`
    : 'You return to Free when your plan ends. Nothing is deleted.';
}

function PurchaseErrorNotice({ error }: { error: Error }) {
  const isCancelled = error instanceof PurchaseError && error.reason === 'cancelled';
  return (
    <Notice tone={isCancelled ? 'neutral' : 'danger'} message={describePurchaseError(error)} />
  );
}

function PurchaseButton({ limits }: { limits: PlanLimits }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const purchase = usePurchasePlan();
  const studio = useStudio().data;
  const excess = describeExcess(studio, limits);
  const name = PLAN_NAMES[limits.plan];

  async function buyPlan() {
    // The purchase replaces this button, and `mutate` callbacks do not outlive their component.
    const updatedStudio = await purchase.mutateAsync(limits.plan).catch(() => null);
    if (!updatedStudio) return;
    playHaptic();
    showToast(`Your studio is on the ${PLAN_NAMES[updatedStudio.plan]} plan`);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      {purchase.error && <PurchaseErrorNotice error={purchase.error} />}
      {isHigherPlan(studio.plan, limits.plan) && (
        <Caption text={`${name} replaces your ${PLAN_NAMES[studio.plan]} plan at once.`} />
      )}
      {excess !== '' && <Caption text={`On ${name}, ${excess} will be read-only.`} />}
      <Button
        label={`Continue with ${name}`}
        disabled={isOffline}
        isLoading={purchase.isPending}
        onPress={buyPlan}
      />
    </>
  );
}

function ContactButton({ catalog: { contactEmail }, limits }: PlanActionProps) {
  const studio = useStudio().data;
  const contact = contactEmail ?? 'whoever runs Panokeep for you';

  function writeRequest(address: string) {
    const url = createPlanRequestUrl(address, studio, limits.plan);
    openLink(url, `No mail app was found. Write to ${address}.`);
  }

  return (
    <>
      <Caption text={`Plans can’t be bought in the app. Write to ${contact}, then tap Restore.`} />
      {contactEmail && (
        <Button
          label={`Ask about ${PLAN_NAMES[limits.plan]}`}
          icon="mail-outline"
          onPress={() => writeRequest(contactEmail)}
        />
      )}
    </>
  );
}

function PlanActionContent({ catalog, limits }: PlanActionProps) {
  const navigation = useNavigation();
  const studio = useStudio().data;
  const isForSale = catalog.products.some(({ planId }) => planId === limits.plan);

  if (limits.plan !== 'free' && !isForSale)
    return <ContactButton catalog={catalog} limits={limits} />;
  if (limits.plan !== 'free' && limits.plan !== studio.plan)
    return <PurchaseButton key={limits.plan} limits={limits} />;
  return (
    <>
      {limits.plan !== studio.plan && <Caption text={describeReturnToFree(studio)} />}
      <Button
        label={`Stay on ${PLAN_NAMES[studio.plan]}`}
        variant="secondary"
        onPress={navigation.goBack}
      />
    </>
  );
}

/** What the owner can do about the selected plan. */
export function PlanAction(props: PlanActionProps) {
  return (
    <View className="flex-1 gap-2.5">
      <PlanActionContent {...props} />
    </View>
  );
}
