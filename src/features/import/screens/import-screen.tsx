import { useState } from 'react';

import { DiscardSheet, useDiscardGuard } from '@/components';

import { hasQuestions } from '../columns';
import { ColumnsStep } from '../steps/columns-step';
import { PasteStep } from '../steps/paste-step';
import { PreviewStep } from '../steps/preview-step';
import { QuestionsStep } from '../steps/questions-step';
import { SourceStep } from '../steps/source-step';
import { SummaryStep } from '../steps/summary-step';
import type { ImportReport, ImportSource, Spreadsheet } from '../types';
import { useSteps } from '../use-steps';

type Step =
  | { name: 'source' | 'paste' | 'columns' | 'questions' }
  | { name: 'preview'; source: ImportSource }
  | { name: 'summary'; report: ImportReport };

export function ImportScreen() {
  const { step, pushStep, resetSteps } = useSteps<Step>({ name: 'source' });
  // The input is held here, so that it survives going back a step.
  const [text, setText] = useState('');
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null);
  const guard = useDiscardGuard(step.name === 'source' && text.trim() !== '');
  const showPreview = (source: ImportSource) => pushStep({ name: 'preview', source });

  if (step.name === 'paste') {
    return <PasteStep text={text} onChange={setText} onContinue={() => showPreview({ text })} />;
  }
  if (step.name === 'columns' && spreadsheet) {
    return (
      <ColumnsStep
        spreadsheet={spreadsheet}
        onChange={setSpreadsheet}
        onContinue={(matchedSpreadsheet) =>
          hasQuestions(matchedSpreadsheet.layout)
            ? pushStep({ name: 'questions' })
            : showPreview(matchedSpreadsheet)
        }
      />
    );
  }
  if (step.name === 'questions' && spreadsheet) {
    return (
      <QuestionsStep spreadsheet={spreadsheet} onChange={setSpreadsheet} onContinue={showPreview} />
    );
  }
  if (step.name === 'preview') {
    return (
      <PreviewStep
        source={step.source}
        onImported={(report) => {
          if ('text' in step.source) setText('');
          resetSteps({ name: 'summary', report });
        }}
      />
    );
  }
  if (step.name === 'summary') {
    return <SummaryStep report={step.report} onImportMore={() => resetSteps({ name: 'source' })} />;
  }
  return (
    <>
      <SourceStep
        onPaste={() => pushStep({ name: 'paste' })}
        onSpreadsheetRead={(pickedSpreadsheet) => {
          setSpreadsheet(pickedSpreadsheet);
          pushStep({ name: 'columns' });
        }}
      />
      <DiscardSheet guard={guard} />
    </>
  );
}
