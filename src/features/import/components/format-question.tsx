import { View } from 'react-native';

import { OptionRow, SectionHeader } from '@/components';

interface FormatQuestionProps<Format extends string> {
  title: string;
  subtitle: string;
  choices: { format: Format; value: string }[];
  descriptions: Record<Format, string>;
  formatValue: (value: string) => string;
  answer: Format | undefined;
  onAnswer: (answer: Format) => void;
}

export function FormatQuestion<Format extends string>(props: FormatQuestionProps<Format>) {
  const { title, subtitle, choices, descriptions, formatValue, answer, onAnswer } = props;
  return (
    <View role="radiogroup" aria-label={title} className="gap-1">
      <SectionHeader title={title} subtitle={subtitle} />
      <View>
        {choices.map(({ format, value }) => (
          <OptionRow
            key={format}
            role="radio"
            label={formatValue(value)}
            description={descriptions[format]}
            isChecked={format === answer}
            onPress={() => onAnswer(format)}
          />
        ))}
      </View>
    </View>
  );
}
