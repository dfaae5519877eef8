import type { ReactElement, ReactNode } from 'react';
import { Link } from 'wouter';
import { Icon } from './Icon';

interface Props {
  /** Its first word is blue. */
  title: string;
  lead?: ReactNode;
  back?: { href: string; label: string };
  aside?: ReactNode;
  children: ReactNode;
}

export function Title({ children }: { children: string }): ReactElement {
  const [first, ...rest] = children.split(' ');
  return (
    <h1>
      <span className="accent">{first}</span> {rest.join(' ')}
    </h1>
  );
}

export function Page({ title, lead, back, aside, children }: Props): ReactElement {
  return (
    <>
      <header className="page-head">
        <div>
          {back && (
            <Link href={back.href} className="back">
              <Icon name="arrow-back" /> {back.label}
            </Link>
          )}
          <Title>{title}</Title>
          {lead && <p className="quiet">{lead}</p>}
        </div>
        {aside}
      </header>
      {children}
    </>
  );
}

export function Card({
  title,
  aside,
  children,
}: Pick<Props, 'title' | 'aside' | 'children'>): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <header>
        <h2>{title}</h2>
        {aside}
      </header>
      {children}
    </section>
  );
}
