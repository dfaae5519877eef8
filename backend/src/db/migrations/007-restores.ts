// What a server needs to take back the work that it lost in a restore, and to tell that it was restored.
export const restores = String.raw`
-- A receipt is under seal, and its user may be among what was lost.
alter table password_receipts drop constraint password_receipts_user_id_fkey;

alter table sessions add last_contact_at timestamptz, add app_version text;

-- Only where the phone's time was in the future, and the server's was taken instead.
alter table operations add dated_at text;

-- A dump keeps this value, but gives the table and its database new ids.
alter table installation add storage_id text;
`;
