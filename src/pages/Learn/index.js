import { useEffect, useState } from 'react';
import { EmptyState, LoadState, Page, Segments } from '../../components/index.js';
import { ArticleRow } from '../../components/learn/ArticleRow/index.js';
import { RefreshButton } from '../../components/sync/RefreshButton/index.js';
import { CATEGORY_CHOICES } from '../../constants/labels.js';
import { useArticles } from '../../stores/articles.js';
import { useRecordActions, useRefreshProblem } from '../../stores/records.js';

const FILTERS = { all: { label: 'All' }, ...CATEGORY_CHOICES };

export function Learn({ navigation }) {
  const articles = useArticles();
  const { refresh } = useRecordActions();
  const problem = useRefreshProblem();
  const [filter, setFilter] = useState('all');
  useEffect(() => {
    refresh();
  }, [refresh]);

  const data = articles?.filter(({ category }) => filter === 'all' || category === filter);
  const renderItem = ({ item }) => (
    <ArticleRow article={item} onPress={() => navigation.navigate('Article', { id: item.id })} />
  );
  return (
    <Page
      icon="book-open-page-variant-outline"
      title="Learn"
      subtitle="Short reads for daily habits"
      action={<RefreshButton />}
      list={{ data, renderItem }}
    >
      {articles?.length > 0 && (
        <Segments chips label="Category" choices={FILTERS} value={filter} onChange={setFilter} />
      )}
      {!articles && <LoadState what="articles" error={problem} onRetry={refresh} />}
      {data?.length === 0 && (
        <EmptyState
          icon="book-open-page-variant-outline"
          title="Content coming soon."
          caption="New articles appear here when they are published."
        />
      )}
    </Page>
  );
}
