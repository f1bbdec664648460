import { View } from "react-native";

import { Chip, ChipRow } from "./Chip";

interface ChoiceChipsProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  formatOption?: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A row of chips of which exactly one is selected. */
export function ChoiceChips<Option extends string | number>({
  label,
  options,
  selectedOption,
  formatOption = String,
  onSelect,
}: ChoiceChipsProps<Option>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option}
            text={formatOption(option)}
            role="radio"
            aria-checked={option === selectedOption}
            tone={option === selectedOption ? "inverse" : "neutral"}
            onPress={() => onSelect(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
