// Where the monitor is. The address holds choices and ids, and never a subject's number or a code.
import type { MonitorAccess } from '@csc/domain/reports';
import { createContext, useContext } from 'react';
import { useLocation, useSearchParams } from 'wouter';
import { withQuery, type Query } from './api';

export const AccessContext = createContext<MonitorAccess>({ studies: [], isLimitedToSites: false });

interface Place {
  readonly scope: { readonly study: string; readonly site: string | undefined };
  readonly study: MonitorAccess['studies'][number] | undefined;
  readonly param: (name: string) => string | undefined;
  /** Another page, for the same study and site. */
  readonly to: (path: string, query?: Query) => string;
  /** This page, with some choices changed. */
  readonly here: (changes: Query) => string;
  readonly go: (address: string) => void;
}

export function usePlace(): Place {
  const { studies } = useContext(AccessContext);
  const [path, go] = useLocation();
  const [params] = useSearchParams();
  const param = (name: string): string | undefined => params.get(name) ?? undefined;
  const code =
    param('study') ?? (studies.find(({ sites }) => sites.length > 0) ?? studies[0])?.code ?? '';
  const scope = { study: code, site: param('site') };
  return {
    scope,
    study: studies.find((study) => study.code === code),
    param,
    to: (other, query) => withQuery(other, { ...scope, ...query }),
    here: (changes) => withQuery(path, { ...scope, ...Object.fromEntries(params), ...changes }),
    go,
  };
}
