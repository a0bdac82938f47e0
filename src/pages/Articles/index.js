import { Badge, Button, EmptyState, LoadState, Page } from '../../components/index.js';
import { ArticleRow } from '../../components/learn/ArticleRow/index.js';
import { useLoad } from '../../hooks/useLoad.js';
import { useArticleActions } from '../../stores/articles.js';

export function Articles({ navigation, route }) {
  // The editor comes back with a new `savedAt`, which loads the list again.
  const { value: data, error, reload } = useLoad(useArticleActions().desk.list, route.params?.savedAt);

  const renderItem = ({ item }) => (
    <ArticleRow
      article={item}
      badge={item.published ? <Badge tone="success" label="Published" /> : <Badge label="Draft" />}
      onPress={() => navigation.navigate('EditArticle', { id: item.id })}
    />
  );

  return (
    <Page
      icon="newspaper-variant-outline"
      title="Articles"
      subtitle="Published ones appear in Learn"
      list={{ data, renderItem }}
      footer={<Button icon="plus" label="New article" onPress={() => navigation.navigate('EditArticle')} />}
    >
      {(!data || error) && <LoadState what="articles" error={error} onRetry={reload} />}
      {data?.length === 0 && (
        <EmptyState
          icon="newspaper-variant-outline"
          title="No articles yet"
          caption="Write the first one. It stays a draft until you publish it."
        />
      )}
    </Page>
  );
}
