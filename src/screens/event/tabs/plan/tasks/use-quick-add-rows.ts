import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { showFailure } from '../../../../../components';
import { useQuickAdd } from '../../../../../services/tasks.service';
import { newId } from '../../../../../utils/use-new-id';
import type { PlanRow, Section } from '../plan-rows';

export interface UnsavedTask {
  id: string;
  title: string;
  sectionId: string;
}

/** Kept apart from the rows, which the list reuses as it scrolls, and from the plan, which typing needn't redraw. */
export interface QuickAddDrafts {
  textBySection: Record<string, string>;
  failed: UnsavedTask[];
}

export interface QuickAdd {
  drafts: StoreApi<QuickAddDrafts>;
  /** The section that is being typed in. */
  activeId: string | undefined;
  onActivate: (sectionId: string | undefined) => void;
  /** With the id of a failed try, it can't make a second task. */
  onAdd: (section: Section, title: string, id?: string) => void;
}

export function useQuickAddRows(
  eventId: string,
  rows: PlanRow[],
): QuickAdd & { listRef: RefObject<FlashListRef<PlanRow> | null> } {
  const quickAdd = useQuickAdd(eventId);
  const [drafts] = useState(() => createStore<QuickAddDrafts>(() => ({ textBySection: {}, failed: [] })));
  const [activeId, onActivate] = useState<string>();
  const listRef = useRef<FlashListRef<PlanRow>>(null);

  // Each new task pushes the row down, toward the keyboard.
  const index = rows.findIndex((row) => row.kind === 'quickAdd' && row.section.id === activeId);
  useEffect(() => {
    if (index < 0) return;
    const reveal = (): void => void listRef.current?.scrollToIndex({ index, viewPosition: 0.35 });
    reveal();
    // The last rows can rise far enough only once the keyboard has shortened the list.
    const listener = Keyboard.addListener('keyboardDidShow', reveal);
    return () => listener.remove();
  }, [index]);

  function onAdd(section: Section, title: string, id = newId()): void {
    drafts.setState(({ failed }) => ({ failed: failed.filter((task) => task.id !== id) }));
    quickAdd({ id, title, areaId: section.area?.id ?? null }).catch((error: unknown) => {
      drafts.setState(({ failed }) => ({ failed: [...failed, { id, title, sectionId: section.id }] }));
      showFailure(error);
    });
  }

  return { listRef, drafts, activeId: index >= 0 ? activeId : undefined, onActivate, onAdd };
}
