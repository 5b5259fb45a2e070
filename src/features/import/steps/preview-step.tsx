import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import { Button, ErrorState, Screen, ScreenHeader, Skeleton, SkeletonList } from '@/components';

import { PreviewList } from '../components/preview-list';
import { useImport, useImportPreview } from '../queries';
import { getConfirmLabel } from '../report';
import type { ImportReport, ImportSource } from '../types';

interface PreviewStepProps {
  source: ImportSource;
  onImported: (report: ImportReport) => void;
}

export function PreviewStep({ source, onImported }: PreviewStepProps) {
  const isOffline = useIsOffline();
  const { data: report, error, isFetching, refetch } = useImportPreview(source);
  const importing = useImport(onImported);
  const confirmLabel = report && getConfirmLabel(report);

  return (
    <Screen
      header={<ScreenHeader title="Preview" subtitle="Nothing is saved yet" />}
      footer={
        report && (
          <Button
            label={confirmLabel ?? 'Nothing to import'}
            className="flex-1"
            isLoading={importing.isPending}
            disabled={!confirmLabel || isOffline}
            onPress={() => importing.mutate(source)}
          />
        )
      }
    >
      {report ? (
        <PreviewList report={report} />
      ) : (
        <View className="gap-3 px-gutter pt-1">
          {error && !isFetching ? (
            <ErrorState
              title="Couldn’t make the preview"
              message={getErrorMessage(error)}
              onRetry={refetch}
            />
          ) : (
            <>
              <Skeleton height={80} radius={16} />
              <SkeletonList leading="none" />
            </>
          )}
        </View>
      )}
    </Screen>
  );
}
