import type { SearchFilters } from '../utils/searchFilters';
import { getSavedFilters, saveFilters } from './filterStore';
import { createMemberStore } from './memberStore';

export const useFilterSheetStore = createMemberStore<{ draft: SearchFilters; isOpen: boolean }>({
  draft: {},
  isOpen: false,
});

export function openFilterSheet(): void {
  useFilterSheetStore.setState({ draft: getSavedFilters(), isOpen: true });
}

/** Opens the sheet with the draft that it last held. */
export function reopenFilterSheet(): void {
  useFilterSheetStore.setState({ isOpen: true });
}

export function closeFilterSheet(): void {
  useFilterSheetStore.setState({ isOpen: false });
}

export function setFilterDraft(draft: SearchFilters): void {
  useFilterSheetStore.setState({ draft });
}

export function applyFilterDraft(): void {
  saveFilters(useFilterSheetStore.getState().draft);
  closeFilterSheet();
}
