import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useUser } from './provider.js';

const UNREAD = { items: [], cursor: 0, hasMore: true, notice: null };

const createRequestStore = (requests) =>
  createStore((set, get) => ({
    ...UNREAD,
    loading: false,
    error: null,

    async loadMore() {
      if (get().loading || !get().hasMore) return;
      set({ loading: true, error: null });
      await requests.read(get().cursor).then(
        (page) => set({ ...page, items: [...get().items, ...page.items], loading: false }),
        (error) => set({ error, loading: false }),
      );
    },

    reload() {
      if (!get().loading) set(UNREAD);
      return get().loadMore();
    },

    /** Takes out only the decided row, so the list keeps its place. */
    async decide({ id, name }, decision) {
      const notice = await requests.decide(id, decision).then(
        () => `${name} is ${decision.status}.`,
        (error) =>
          [404, 409].includes(error.status) ? `The request from ${name} was no longer pending.` : Promise.reject(error),
      );
      set({ notice, items: get().items.filter((item) => item.id !== id) });
    },
  }));

/** Pending worker requests, a page at a time. They are held only while their page is open. */
export function useRequests() {
  const { requests } = useUser();
  const [store] = useState(() => createRequestStore(requests));
  useEffect(() => {
    store.getState().loadMore();
  }, [store]);
  return useStore(store);
}
