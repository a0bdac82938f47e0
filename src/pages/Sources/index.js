import { Page, TopicCards } from '../../components/index.js';
import { ADVICE_SOURCES } from '../../content/sources.js';

export const Sources = () => (
  <Page icon="book-open-variant" title="About the advice" subtitle="Where it comes from">
    <TopicCards topics={ADVICE_SOURCES} />
  </Page>
);
