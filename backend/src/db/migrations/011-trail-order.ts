// Lets an export read the trail in its order, without sorting all of it first.
export const trailOrder = 'create index on audit_entries (sequence)';
