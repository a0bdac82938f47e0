import { createStore } from 'zustand/vanilla';
import { unlessFull } from './storage/shelf.js';
import { takeTurns } from './turns.js';

/** The published articles. The list is kept on the phone, and so is the text of each one that was read. */
export async function openArticles({ api, shelf }) {
  const inTurn = takeTurns();
  const texts = shelf.within('read');
  const stored = await shelf.read('list');
  const state = createStore(() => ({ list: stored }));

  const fetch = inTurn(async () => {
    const list = await api.readArticles();
    if (JSON.stringify(list) === JSON.stringify(state.getState().list)) return;
    const withdrawn = (await texts.keys()).filter((id) => !list.some((article) => article.id === id));
    await Promise.all(withdrawn.map(texts.remove));
    await shelf.write('list', list).catch(unlessFull);
    state.setState({ list });
  });

  async function read(id) {
    const kept = await texts.read(id);
    if (kept && kept.updatedAt === state.getState().list?.find((article) => article.id === id)?.updatedAt) return kept;
    // In an outage, an older text is better than none.
    const article = await api
      .readArticle(id)
      .catch((error) => (kept && !error.isRefusal ? kept : Promise.reject(error)));
    await texts.write(id, article).catch(unlessFull);
    return article;
  }

  return {
    state,
    fetch,
    read,
    /** For coordinators. Nothing here is cached. */
    desk: {
      list: () => api.readArticles({ drafts: true }),
      read: api.readArticle,
      create: api.createArticle,
      edit: api.editArticle,
    },
  };
}
