import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { Button, FieldGroup, ScreenHeader, ScrollScreen, SectionHeader } from '@/components';
import { CurrencyField } from '@/features/tour-form/components/currency-field';
import { formatLongDate } from '@/lib/dates';

import { FormatQuestion } from '../components/format-question';
import { ImportOfflineBanner } from '../components/import-offline-banner';
import type { Spreadsheet, SpreadsheetOptions, Upload } from '../types';

const DATE_ORDER_DESCRIPTIONS = { day_first: 'Day, then month', month_first: 'Month, then day' };
const COMMA_DESCRIPTIONS = {
  point: 'The comma separates thousands',
  comma: 'The comma comes before the decimals',
};
const POINT_DESCRIPTIONS = {
  point: 'The point comes before the decimals',
  comma: 'The point separates thousands',
};

interface QuestionsStepProps {
  spreadsheet: Spreadsheet;
  onChange: (spreadsheet: Spreadsheet) => void;
  onContinue: (upload: Upload) => void;
}

/** Shows `1.250` as `1.25`, so that the choice does not repeat the ambiguous spelling. */
function formatAmount(amount: string): string {
  return amount.replace(/(\.\d\d)0$/, '$1');
}

export function QuestionsStep({ spreadsheet, onChange, onContinue }: QuestionsStepProps) {
  const isOffline = useIsOffline();
  const { options, layout } = spreadsheet;
  const { dateQuestion, decimalQuestion } = layout;
  const currencies = options.currencies ?? layout.currencies;
  const isAnswered =
    (!dateQuestion || options.dateOrder) && (!decimalQuestion || options.decimalSeparator);

  function setOptions(changes: SpreadsheetOptions) {
    onChange({ ...spreadsheet, options: { ...options, ...changes } });
  }

  function setCurrency(sign: string, currency: string) {
    setOptions({
      currencies: currencies.map((choice) => (choice.sign === sign ? { sign, currency } : choice)),
    });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Check the details" subtitle={spreadsheet.fileName} />}
      footer={
        <Button
          label="Preview"
          className="flex-1"
          disabled={!isAnswered || isOffline}
          onPress={() => onContinue({ ...spreadsheet, options: { ...options, currencies } })}
        />
      }
      contentClassName="gap-6 pt-2"
    >
      <ImportOfflineBanner />
      {dateQuestion && (
        <FormatQuestion
          title={`Which date is ${dateQuestion.example}?`}
          subtitle="Your answer applies to every date like it."
          choices={dateQuestion.choices}
          descriptions={DATE_ORDER_DESCRIPTIONS}
          formatValue={formatLongDate}
          answer={options.dateOrder}
          onAnswer={(dateOrder) => setOptions({ dateOrder })}
        />
      )}
      {decimalQuestion && (
        <FormatQuestion
          title={`How much is ${decimalQuestion.example}?`}
          subtitle="Your answer applies to every price like it."
          choices={decimalQuestion.choices}
          descriptions={
            /\d,\d/.test(decimalQuestion.example) ? COMMA_DESCRIPTIONS : POINT_DESCRIPTIONS
          }
          formatValue={formatAmount}
          answer={options.decimalSeparator}
          onAnswer={(decimalSeparator) => setOptions({ decimalSeparator })}
        />
      )}
      {currencies.map(({ sign, currency }) => (
        <View key={sign} className="gap-3">
          <SectionHeader
            title={sign ? `Which currency is ${sign}?` : 'Which currency are the prices in?'}
            subtitle={sign ? 'Several currencies use this sign.' : 'For prices that have no sign.'}
          />
          <FieldGroup>
            <CurrencyField value={currency} onChange={(code) => setCurrency(sign, code)} />
          </FieldGroup>
        </View>
      ))}
    </ScrollScreen>
  );
}
