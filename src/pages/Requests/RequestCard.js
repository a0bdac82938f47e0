import { decisionSchema } from '@wendwell/core';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Banner, Button, Card, Columns, Dialog, Text, TextField } from '../../components/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useTask } from '../../hooks/useTask.js';

function RejectDialog({ name, onDecide, onCancel }) {
  const form = useSchemaForm({
    schema: decisionSchema,
    defaultValues: { status: 'rejected', reason: '' },
    save: onDecide,
  });
  return (
    <Dialog
      title="Reject this request?"
      message={`${name} will see your reason, and can resubmit.`}
      confirm={{ label: 'Reject', variant: 'danger', busy: form.busy, onPress: form.submit }}
      cancel={{ onPress: onCancel }}
    >
      <FormProvider {...form}>
        <TextField name="reason" label="Reason (optional)" />
      </FormProvider>
      <Banner tone="error" message={form.problem?.message} />
    </Dialog>
  );
}

export function RequestCard({ request: { name, employeeNo, unit }, onDecide }) {
  const [rejecting, setRejecting] = useState(false);
  const approval = useTask(() => onDecide({ status: 'approved' }));
  return (
    <Card title={name}>
      <Text>{`${employeeNo} · ${unit}`}</Text>
      <Banner tone="error" message={approval.error?.message} />
      <Columns least={100}>
        <Button label="Approve" aria-label={`Approve ${name}`} busy={approval.busy} onPress={approval.run} />
        <Button variant="outline" label="Reject" aria-label={`Reject ${name}`} onPress={() => setRejecting(true)} />
      </Columns>
      {rejecting && <RejectDialog name={name} onDecide={onDecide} onCancel={() => setRejecting(false)} />}
    </Card>
  );
}
