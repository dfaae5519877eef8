import { create } from 'zustand';

/** The tube whose edit was just saved, for its detail to confirm. */
export const useSavedEdit = create<{ sampleId: string | null }>(() => ({ sampleId: null }));
