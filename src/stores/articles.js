import { useStore } from 'zustand';
import { useUser } from './provider.js';

export const useArticleActions = () => useUser().articles;

/** The published articles, or null before they have first been fetched. */
export const useArticles = () => useStore(useArticleActions().state, (state) => state.list);
