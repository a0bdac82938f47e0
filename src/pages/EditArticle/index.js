import { LoadState, Page } from '../../components/index.js';
import { useLoad } from '../../hooks/useLoad.js';
import { useArticleActions } from '../../stores/articles.js';
import { ArticleForm } from './ArticleForm.js';

function StoredArticle({ id }) {
  const { value: article, error, reload } = useLoad(useArticleActions().desk.read, id);
  if (article) return <ArticleForm article={article} />;
  return (
    <Page icon="pencil-outline" title="Edit article">
      <LoadState what="the article" error={error} onRetry={reload} />
    </Page>
  );
}

export const EditArticle = ({ route }) => (route.params ? <StoredArticle id={route.params.id} /> : <ArticleForm />);
