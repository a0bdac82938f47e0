import { addArticle } from '../modules/articles/queries.js';
import { STARTER_ARTICLES } from '../modules/articles/starterSet.js';
import { runCommand } from './run.js';

await runCommand(async (tx) => {
  let added = 0;
  for (const article of STARTER_ARTICLES) if (await addArticle(tx, article, null)) added += 1;
  return `Published ${added} starter articles. ${STARTER_ARTICLES.length - added} were already there.`;
});
