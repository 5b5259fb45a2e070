import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useStudio, type Studio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { showError } from '@/api/show-error';
import { useCanEditStudio } from '@/api/use-can-edit-studio';
import {
  Button,
  DiscardSheet,
  FieldGroup,
  Notice,
  OfflineBanner,
  OptionRow,
  playHaptic,
  ScreenHeader,
  ScrollScreen,
  showToast,
  Text,
  TextButton,
  TextField,
  useDiscardGuard,
} from '@/components';
import { useUpdateStudio } from '@/features/settings/queries';
import { formatTimeZone } from '@/features/settings/time-zones';

import { LockedAlertsScreen } from '../components/locked-alerts';
import { formatLead, MAX_LEAD_COUNT } from '../lead-days';
import { useLeadTimesForm } from '../use-lead-times-form';

const TITLE = 'Lead times';

export function LeadTimesScreen() {
  const { data: studio } = useStudio();
  if (!studio.hasPaidFeatures) return <LockedAlertsScreen title={TITLE} feature="leadTimes" />;
  return <LeadTimesForm studio={studio} />;
}

function LeadTimesForm({ studio }: { studio: Studio }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const form = useLeadTimesForm(studio.reminderLeadDays);
  const guard = useDiscardGuard(form.isDirty);
  const updateStudio = useUpdateStudio();
  const isDisabled = !useCanEditStudio();

  function finishSave() {
    playHaptic();
    showToast('Lead times saved');
    guard.allowLeave();
    navigation.goBack();
  }

  function saveLeadTimes() {
    const reminderLeadDays = form.addCustomLead();
    if (!reminderLeadDays) return;
    updateStudio.mutate({ reminderLeadDays }, { onSuccess: finishSave, onError: showError });
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={TITLE}
          subtitle={`${form.leadDays.length} of ${MAX_LEAD_COUNT} chosen`}
        />
      }
      footer={
        <Button
          label="Save lead times"
          className="flex-1"
          isLoading={updateStudio.isPending}
          disabled={isDisabled || !form.isDirty}
          onPress={saveLeadTimes}
        />
      }
    >
      {isOffline && <OfflineBanner />}
      {studio.isReadOnly && (
        <Notice tone="neutral" message="Members can edit only on the Studio plan." />
      )}
      <Text color="text-muted">
        Choose how long before a term ends everyone in your studio is reminded to invoice.
      </Text>
      <View>
        {form.options.map((lead) => (
          <OptionRow
            key={lead}
            label={formatLead(lead)}
            isChecked={form.leadDays.includes(lead)}
            disabled={isDisabled || (form.isFull && !form.leadDays.includes(lead))}
            onPress={() => form.toggleLead(lead)}
          />
        ))}
      </View>
      <FieldGroup>
        <TextField
          label="Another number of days"
          placeholder="0 to 365"
          keyboardType="number-pad"
          returnKeyType="done"
          value={form.customText}
          error={form.customError}
          disabled={isDisabled}
          onChangeText={form.changeCustomText}
          onSubmitEditing={form.addCustomLead}
          trailing={
            <TextButton
              label="Add"
              className="px-3.5"
              disabled={isDisabled || form.customText === ''}
              onPress={form.addCustomLead}
            />
          }
        />
      </FieldGroup>
      {form.leadDays.length === 0 ? (
        <Notice message="With no lead time, you get no renewal reminders." />
      ) : (
        <Text preset="secondary" color="text-muted">
          {`Reminders go out from 9:00 AM in your studio's time zone (${formatTimeZone(studio.timeZone)}).`}
        </Text>
      )}
      <DiscardSheet guard={guard} />
    </ScrollScreen>
  );
}
