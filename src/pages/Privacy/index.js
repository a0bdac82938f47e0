import { Page, TopicCards } from '../../components/index.js';
import { PRIVACY } from '../../content/privacy.js';

export const Privacy = () => (
  <Page icon="shield-lock-outline" title="Privacy">
    <TopicCards topics={PRIVACY} />
  </Page>
);
