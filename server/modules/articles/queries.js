import { selectList } from '../../database.js';
import { readPage } from '../../paging.js';

const SUMMARY = selectList([
  'id',
  'seq',
  'title',
  'category',
  'coverUrl',
  'published',
  'authorId',
  'publishedAt',
  'updatedAt',
]);

const valuesOf = ({ id, title, category, body, coverUrl, published }) => [
  id,
  title,
  category,
  body,
  coverUrl,
  published,
];

export const listArticles = (db, page, withDrafts) =>
  readPage(
    db,
    `SELECT ${SUMMARY} FROM articles WHERE seq > $1 AND (published OR $3) ORDER BY seq LIMIT $2`,
    page,
    withDrafts,
  );

export const findArticle = (db, id) => db.one(`SELECT ${SUMMARY}, body FROM articles WHERE id = $1`, [id]);

/** Tells whether it was new. */
export const addArticle = async (db, article, authorId) =>
  (await db.run(
    `INSERT INTO articles (id, title, category, body, cover_url, published_at, author_id)
     VALUES ($1, $2, $3, $4, $5, CASE WHEN $6 THEN now() END, $7) ON CONFLICT (id) DO NOTHING`,
    [...valuesOf(article), authorId],
  )) > 0;

export async function editArticle(tx, id, changes) {
  if (!(await tx.run('SELECT FROM articles WHERE id = $1 FOR UPDATE', [id]))) return undefined;
  return tx.one(
    `UPDATE articles SET title = $2, category = $3, body = $4, cover_url = $5, updated_at = now(),
       published_at = CASE WHEN $6 THEN coalesce(published_at, now()) END
     WHERE id = $1 RETURNING ${SUMMARY}, body`,
    valuesOf({ ...(await findArticle(tx, id)), ...changes }),
  );
}
