import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import {
  Button,
  FadeIn,
  IconCircle,
  Notice,
  ScreenHeader,
  ScrollScreen,
  Text,
  TextButton,
} from '@/components';
import { formatCount } from '@/lib/pluralize';

import { PlanNotices } from '../components/plan-notices';
import { ReportFigures } from '../components/report-figures';
import { countUndatedTours, getSummaryTitle } from '../report';
import type { ImportReport } from '../types';

interface SummaryStepProps {
  report: ImportReport;
  onImportMore: () => void;
}

export function SummaryStep({ report, onImportMore }: SummaryStepProps) {
  const navigation = useNavigation();
  const undatedCount = countUndatedTours(report);
  const showTours = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Attention' }));

  return (
    <ScrollScreen
      header={<ScreenHeader leading="close" />}
      footer={<Button label="View tours" className="flex-1" onPress={showTours} />}
      contentClassName="gap-3"
    >
      <FadeIn>
        <View className="items-center gap-1.5 pb-5 pt-6">
          <IconCircle name="checkmark" tone="success" size={72} />
          <Text role="heading" preset="tabTitle" className="pt-3 text-center">
            {getSummaryTitle(report)}
          </Text>
          <Text color="text-muted" className="text-center">
            {report.counts.new > 0
              ? 'Pictures and missing titles follow shortly.'
              : 'Your list is up to date.'}
          </Text>
        </View>
      </FadeIn>
      <ReportFigures report={report} />
      {undatedCount > 0 && (
        <Notice
          tone="neutral"
          icon="calendar-outline"
          title={`${formatCount(undatedCount, 'tour')} without a term date`}
          message="Select tours in the list to set many dates at once, or import a spreadsheet of dates."
        />
      )}
      <PlanNotices report={report} />
      <TextButton label="Import more" onPress={onImportMore} className="self-center" />
    </ScrollScreen>
  );
}
