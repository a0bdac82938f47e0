import { CATEGORY_CHOICES } from '../../../constants/labels.js';
import { Row } from '../../index.js';
import { Cover } from '../Cover/index.js';

export const ArticleRow = ({ article, ...row }) => (
  <Row
    picture={<Cover article={article} small />}
    title={article.title}
    caption={CATEGORY_CHOICES[article.category].label}
    {...row}
  />
);
