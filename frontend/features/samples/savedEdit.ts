import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

const SHOWN_FOR_MS = 5000;

/** The tube whose edit was just saved. */
export const useSavedEdit = create<{ sampleId: string | null }>(() => ({ sampleId: null }));

const forget = (): void => useSavedEdit.setState({ sampleId: null });

/** True for a moment after the edit form returns to the tube's detail. */
export function useWasJustEdited(id: string): boolean {
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(forget, SHOWN_FOR_MS);
      return () => {
        clearTimeout(timer);
        forget();
      };
    }, []),
  );
  return useSavedEdit(({ sampleId }) => sampleId === id);
}
