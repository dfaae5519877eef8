import { useId, type ReactElement } from 'react';
import { Link } from 'wouter';

interface Props {
  label: string;
  value: string | undefined;
  /** What no choice is called. Without it, one must be chosen. */
  any?: string;
  options: readonly { id: string; name: string }[];
  onChange: (id: string) => void;
}

export function Choice({ label, value = '', any, options, onChange }: Props): ReactElement {
  const id = useId();
  const isUnknown = value !== '' && options.every((option) => option.id !== value);
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={(event) => onChange(event.target.value)}>
        {any && <option value="">{any}</option>}
        {isUnknown && <option value={value}>Choose…</option>}
        {options.map((option) => (
          <option key={option.id} value={option.id}>
            {option.name}
          </option>
        ))}
      </select>
    </div>
  );
}

interface Segment {
  readonly name: string;
  readonly href: string;
  readonly isCurrent: boolean;
}

export function Segments({
  label,
  segments,
}: {
  label: string;
  segments: Segment[];
}): ReactElement {
  return (
    <nav className="segments" aria-label={label}>
      {segments.map(({ name, href, isCurrent }) => (
        <Link key={name} href={href} replace aria-current={isCurrent || undefined}>
          {name}
        </Link>
      ))}
    </nav>
  );
}
