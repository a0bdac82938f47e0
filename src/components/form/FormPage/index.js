import { FormProvider } from 'react-hook-form';
import { Banner } from '../../common/Banner/index.js';
import { Button } from '../../common/Button/index.js';
import { Page } from '../../layout/Page/index.js';
import { LeaveGuard } from '../LeaveGuard/index.js';

/** A page for a `useSchemaForm`. Its button stays above the keyboard, since number pads have no return key. */
export function FormPage({ form, submitLabel = 'Save', notice, children, ...header }) {
  const { isDirty, errors } = form.formState;
  const hasErrors = Object.keys(errors).length > 0;
  const footer = (
    <>
      <Banner tone="error" message={hasErrors ? notice || 'Check the fields marked in red.' : form.problem?.message} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Page {...header} footer={footer}>
        {children}
      </Page>
      <LeaveGuard active={isDirty && !form.isSaved} />
    </FormProvider>
  );
}
