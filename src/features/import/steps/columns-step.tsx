import { useState } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { Button, ChipRow, Notice, ScreenHeader, ScrollScreen, Text } from '@/components';

import { assignField, getFields, isLayoutCurrent } from '../columns';
import { ColumnRow, getColumnName } from '../components/column-row';
import { FieldSheet } from '../components/field-sheet';
import { ImportOfflineBanner } from '../components/import-offline-banner';
import { useReadLayout } from '../queries';
import type { Spreadsheet } from '../types';

interface ColumnsStepProps {
  spreadsheet: Spreadsheet;
  onChange: (spreadsheet: Spreadsheet) => void;
  onContinue: (spreadsheet: Spreadsheet) => void;
}

export function ColumnsStep({ spreadsheet, onChange, onContinue }: ColumnsStepProps) {
  const isOffline = useIsOffline();
  const reading = useReadLayout();
  const [editedIndex, setEditedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { columns, sheetNames, sheetName, hasLinkColumn } = spreadsheet.layout;
  const fields = getFields(spreadsheet);
  const editedColumn = columns[editedIndex];
  // Only the server can tell whether a title column holds hyperlinks.
  const isLinkMissing = isLayoutCurrent(spreadsheet) && !hasLinkColumn;

  function confirmColumns() {
    if (isLayoutCurrent(spreadsheet)) return onContinue(spreadsheet);
    reading.mutate(spreadsheet, {
      onSuccess: (rereadSpreadsheet) => {
        onChange(rereadSpreadsheet);
        if (rereadSpreadsheet.layout.hasLinkColumn) onContinue(rereadSpreadsheet);
      },
    });
  }

  function selectSheet(name: string) {
    reading.mutate({ ...spreadsheet, options: { sheetName: name } }, { onSuccess: onChange });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Match columns" subtitle={spreadsheet.fileName} />}
      footer={
        <Button
          label="Continue"
          className="flex-1"
          isLoading={reading.isPending}
          disabled={isOffline || isLinkMissing}
          onPress={confirmColumns}
        />
      }
      contentClassName="gap-2 pt-1"
    >
      <ImportOfflineBanner />
      {sheetNames.length > 1 && (
        <View>
          <Text preset="secondary" color="text-muted">
            Sheet
          </Text>
          <ChipRow
            options={sheetNames.map((name) => ({ value: name, label: name }))}
            value={sheetName}
            onChange={selectSheet}
            disabled={isOffline || reading.isPending}
          />
        </View>
      )}
      {isLinkMissing ? (
        <Notice title="Which column has the links?" message="Tap it and choose Tour link." />
      ) : (
        <Text color="text-muted">Tap a column to change what it is imported as.</Text>
      )}
      <View>
        {columns.map((column, columnIndex) =>
          column.header === '' && column.examples.length === 0 ? null : (
            <ColumnRow
              key={columnIndex}
              column={column}
              columnIndex={columnIndex}
              field={fields[columnIndex] ?? null}
              disabled={reading.isPending}
              onPress={() => {
                setEditedIndex(columnIndex);
                setIsSheetOpen(true);
              }}
            />
          ),
        )}
      </View>
      <FieldSheet
        isOpen={isSheetOpen}
        columnName={editedColumn ? getColumnName(editedColumn, editedIndex) : ''}
        field={fields[editedIndex] ?? null}
        onSelect={(field) => onChange(assignField(spreadsheet, editedIndex, field))}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScrollScreen>
  );
}
