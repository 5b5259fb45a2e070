import { useNavigation } from '@react-navigation/native';

import { useStudio } from '@/api/account';
import { SettingsRow } from '@/components';

import { formatTimeZone } from '../time-zones';

export function StudioRows() {
  const navigation = useNavigation();
  const { timeZone, memberCount } = useStudio().data;
  const openStudioSettings = () => navigation.navigate('StudioSettings');
  return (
    <>
      <SettingsRow icon="business-outline" label="Name and address" onPress={openStudioSettings} />
      <SettingsRow
        icon="globe-outline"
        label="Time zone"
        value={formatTimeZone(timeZone)}
        onPress={openStudioSettings}
      />
      <SettingsRow
        icon="people-outline"
        label="Members"
        value={String(memberCount)}
        onPress={() => navigation.navigate('Members')}
      />
      <SettingsRow
        icon="download-outline"
        label="Import tours"
        onPress={() => navigation.navigate('Import')}
      />
      <SettingsRow
        icon="extension-puzzle-outline"
        label="Browser extension"
        onPress={() => navigation.navigate('Extension')}
      />
      <SettingsRow
        icon="document-text-outline"
        label="Export"
        onPress={() => navigation.navigate('Export')}
      />
    </>
  );
}
