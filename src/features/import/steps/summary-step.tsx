import { StackActions, useNavigation } from '@react-navigation/native';

import {
  Button,
  EmptyState,
  IconCircle,
  Notice,
  ScreenHeader,
  ScrollScreen,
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
      <EmptyState
        art={<IconCircle name="checkmark" tone="success" size={72} />}
        title={getSummaryTitle(report)}
        message={
          report.counts.new > 0
            ? 'Pictures and missing titles arrive in the background.'
            : 'Your list is up to date.'
        }
      />
      <ReportFigures report={report} />
      {undatedCount > 0 && (
        <Notice
          tone="neutral"
          icon="calendar-outline"
          title={`${formatCount(undatedCount, 'tour')} without a term date`}
          message="Select them in the list to set many dates at once, or import a spreadsheet of dates."
        />
      )}
      <PlanNotices report={report} />
      <TextButton label="Import more" onPress={onImportMore} className="self-center" />
    </ScrollScreen>
  );
}
