import { FormProvider } from 'react-hook-form';
import { Banner, Button } from '../../index.js';
import { GuestPage } from '../GuestPage/index.js';

/** A form before sign-in. `otherWay` is the props of the button that leads elsewhere. */
export const GuestForm = ({ form, submitLabel, extra, otherWay, children, ...page }) => (
  <FormProvider {...form}>
    <GuestPage {...page}>
      {children}
      <Banner tone="error" message={form.problem?.message} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
      {extra}
      <Button variant="ghost" {...otherWay} />
    </GuestPage>
  </FormProvider>
);
