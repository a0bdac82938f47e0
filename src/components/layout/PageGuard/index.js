import { ErrorBoundary } from 'react-error-boundary';
import { LoadState } from '../../common/LoadState/index.js';
import { Page } from '../Page/index.js';

const REASSURANCE = { message: 'Your saved entries are safe, and any recording goes on.' };

const BrokenPage = ({ resetErrorBoundary }) => (
  <Page icon="alert-circle-outline" title="Something went wrong">
    <LoadState what="this page" error={REASSURANCE} onRetry={resetErrorBoundary} />
  </Page>
);

/** Confines a fault to its page, so that the tabs and the way back still work. */
export const PageGuard = ({ children }) => <ErrorBoundary FallbackComponent={BrokenPage}>{children}</ErrorBoundary>;
