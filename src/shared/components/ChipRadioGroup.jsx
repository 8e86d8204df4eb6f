import { Chip } from './Chip.jsx';
import { ChipRow } from './ChipRow.jsx';

/** `getLabel(option)` names each of `options`. Pressing the checked chip changes nothing. */
export function ChipRadioGroup({ options, value, getLabel, onChange, className }) {
  return (
    <ChipRow className={className}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          text={getLabel(option)}
          isChecked={option === value}
          onPress={() => option !== value && onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
