import type {ReactElement} from 'react';
import Pill from './Pill';
import Stack from './Stack';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  chosen: unknown;
  labelOf(option: Option): string;
  /** What a screen reader says, where a label is not enough. */
  spokenOf?(option: Option): string;
  onChoose(option: NoInfer<Option>): void;
  /** Each pill's is this, a hyphen and its option. */
  testID: string;
}

export default function PillGroup<Option extends string | number>({
  label,
  options,
  chosen,
  labelOf,
  spokenOf,
  onChoose,
  testID,
}: Props<Option>): ReactElement {
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Pill
          key={option}
          stretch
          label={labelOf(option)}
          aria-label={spokenOf?.(option)}
          chosen={option === chosen}
          onPress={() => onChoose(option)}
          testID={`${testID}-${option}`}
        />
      ))}
    </Stack>
  );
}
