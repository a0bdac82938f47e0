import { Banner, Button, EmptyState, IconButton, LoadState, Page } from '../../components/index.js';
import { useRequests } from '../../stores/requests.js';
import { RequestCard } from './RequestCard.js';

function ListEnd({ items, hasMore, loading, error, loadMore }) {
  if (loading || error) return <LoadState what="requests" error={error} onRetry={loadMore} />;
  if (hasMore) return <Button variant="outline" label="Show more" onPress={loadMore} />;
  return (
    items.length === 0 && (
      <EmptyState
        icon="account-check-outline"
        title="No pending requests"
        caption="Workers appear here once they have confirmed their e-mail address."
      />
    )
  );
}

export function Requests() {
  const requests = useRequests();
  const { items, error, notice, loadMore, reload, decide } = requests;
  const list = {
    data: items,
    renderItem: ({ item }) => <RequestCard request={item} onDecide={(decision) => decide(item, decision)} />,
    onEndReached: error ? null : loadMore,
    ListFooterComponent: <ListEnd {...requests} />,
  };
  return (
    <Page
      icon="account-check-outline"
      title="Requests"
      subtitle="Pending workers, oldest first"
      action={<IconButton icon="refresh" label="Refresh" onPress={reload} />}
      list={list}
      footer={notice && <Banner message={notice} />}
    />
  );
}
