import { LoadState, Page, Text } from '../../components/index.js';
import { Cover } from '../../components/learn/Cover/index.js';
import { CATEGORY_CHOICES } from '../../constants/labels.js';
import { useLoad } from '../../hooks/useLoad.js';
import { useArticleActions } from '../../stores/articles.js';

export function Article({ route }) {
  const { value: article, error, reload } = useLoad(useArticleActions().read, route.params.id);
  return (
    <Page
      icon="book-open-page-variant-outline"
      title="Learn"
      subtitle={article && CATEGORY_CHOICES[article.category].label}
    >
      {article ? (
        <>
          <Cover article={article} />
          <Text variant="question" role="heading" aria-level={2}>
            {article.title}
          </Text>
          <Text variant="reading" selectable>
            {article.body}
          </Text>
        </>
      ) : (
        <LoadState what="the article" error={error} onRetry={reload} />
      )}
    </Page>
  );
}
