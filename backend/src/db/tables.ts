// The tables that are queried through Kysely's builder. The migrations say what the columns mean.
import type { Context, OperationResult, Reference, Role, SampleType, Site } from '@csc/domain';
import type { Generated, Kysely } from 'kysely';

export interface Tables {
  installation: {
    is_demo: boolean;
    is_real: boolean;
    generated_demo_password: string | null;
    secret: string;
  };
  reference_lists: { lists: Reference };
  studies: {
    id: string;
    code: string;
    name: string;
    subject_qr_prefix: string;
    tube_qr_prefix: string;
  };
  sites: Site;
  sample_types: Omit<SampleType, 'defaultVolumeMl'> & { default_volume_ml: number };
  expected_tubes: {
    id: string;
    study_id: string;
    visit: string;
    timepoint: string | null;
    sample_type_id: string;
    count: number;
    minutes_after_dose: number | null;
    window_minutes: number | null;
    prepare_within_minutes: number | null;
    ship_within_hours: number | null;
    list_order: number | null;
  };
  users: {
    id: string;
    email: string;
    display_name: string;
    role: Role;
    site_id: string | null;
    active: Generated<boolean>;
    password_hash: string;
    must_change_password: Generated<boolean>;
  };
  monitors: { user_id: string; study_ids: string[]; site_ids: string[] | null };
  lockouts: { email: string; failures: Generated<number>; locked_until: Date | null };
  sessions: {
    id: string;
    token_hash: string;
    user_id: string;
    display_name: string;
    role: Role;
    site_id: string | null;
    device_id: string;
    proof_key: string;
    proof_required: boolean;
    must_change_password: boolean;
    is_of_first_release: Generated<boolean>;
    started_at: Date;
    expires_at: Date;
    ended_at: Date | null;
    last_contact_at: Date | null;
  };
  password_receipts: { id: string; user_id: string; issued_at: Date; spent: Generated<boolean> };
  codes: { key: string; entity: string; record_id: string };
  operations: {
    id: string;
    site_id: string;
    fingerprint: string;
    result: OperationResult | null;
    operation: string | null;
    context: Context | null;
    resolved_by: string | null;
    dated_at: string | null;
  };
}

export type Database = Kysely<Tables>;
