import type { ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';

interface ChoiceQuestionProps<Value> {
  question: string;
  choices: { value: Value; label: string }[];
  /** Null or undefined while unanswered: no choice is ever preselected. */
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceQuestion<Value>({
  question,
  choices,
  value,
  onChange,
}: ChoiceQuestionProps<Value>): ReactElement {
  return (
    <Column>
      <Text variant="detail" weight="medium">
        {question}
      </Text>
      <Row wrap gap={0} style={{ columnGap: 8 }}>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            accessibilityLabel={`${question} ${choice.label}`}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
