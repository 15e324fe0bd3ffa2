import { useId } from 'react';

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  /** Maps each value to its label. */
  options: Record<Value, string>;
  isDisabled?: boolean;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  isDisabled,
  onChange,
}: SelectProps<Value>) {
  const id = useId();
  return (
    <div className="control">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        disabled={isDisabled}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
