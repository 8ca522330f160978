/** A group of controls that can be collapsed. */
export function Section({ title, isInitiallyOpen, children }) {
  return (
    <details open={isInitiallyOpen}>
      <summary>{title}</summary>
      <div className="section">{children}</div>
    </details>
  );
}

export function Select({ label, value, options, onChange }) {
  return (
    <label className="field">
      {label}
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function NumberInput({ label, value, onChange }) {
  return (
    <label className="field">
      {label}
      <input
        type="number"
        min={0}
        value={value}
        onChange={(event) => onChange(Number(event.target.value))}
      />
    </label>
  );
}

export function Checkbox({ label, isChecked, onChange }) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
