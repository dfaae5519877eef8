// The form that stands before the pages, for signing in, unlocking or choosing a password.
import { useId, type ReactElement, type ReactNode } from 'react';
import { useForm, type RegisterOptions } from 'react-hook-form';
import { Title } from '../../parts/Page';
import { Problem } from '../../parts/States';

type Values = Record<string, string>;

export interface GateField {
  readonly name: string;
  readonly label: string;
  readonly autoComplete: 'username' | 'current-password' | 'new-password';
  readonly rules: RegisterOptions<Values>;
}

interface Props {
  title: string;
  lead: ReactNode;
  fields: GateField[];
  action: string;
  onSubmit: (values: Values) => Promise<void>;
  children?: ReactNode;
}

export function Gate({ title, lead, fields, action, onSubmit, children }: Props): ReactElement {
  const id = useId();
  const { register, handleSubmit, setError, formState } = useForm<Values>();
  const { errors, isSubmitting } = formState;
  const submit = handleSubmit((values) =>
    onSubmit(values).catch(({ message }) => setError('root', { message })),
  );
  return (
    <main className="gate">
      <Title>{title}</Title>
      <p>{lead}</p>
      <form onSubmit={submit} noValidate>
        {fields.map(({ name, label, autoComplete, rules }, index) => (
          <div key={name} className="field">
            <label htmlFor={id + name}>{label}</label>
            <input
              id={id + name}
              type={autoComplete === 'username' ? 'email' : 'password'}
              autoComplete={autoComplete}
              autoFocus={index === 0}
              aria-invalid={name in errors}
              aria-describedby={`${id}${name}-error`}
              {...register(name, rules)}
            />
            <span id={`${id}${name}-error`} className="field-error">
              {errors[name]?.message}
            </span>
          </div>
        ))}
        {errors.root && <Problem error={new Error(errors.root.message)} />}
        <button className="button primary" disabled={isSubmitting}>
          {action}
        </button>
      </form>
      {children}
    </main>
  );
}
