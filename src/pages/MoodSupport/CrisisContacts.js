import { Banner, Button, Card, Inline, Text } from '../../components/index.js';
import { callUrl } from '../../content/crisisLines.js';
import { useTask } from '../../hooks/useTask.js';
import { useDevice } from '../../stores/provider.js';

function ContactButton({ url, ...button }) {
  const { openUrl } = useDevice();
  const { run, error } = useTask(() => openUrl(url));
  return (
    <>
      <Button {...button} onPress={run} />
      {error && <Banner tone="warning" message="This device couldn’t open that. Please use the number on any phone." />}
    </>
  );
}

const CallButton = ({ number, variant }) => (
  <ContactButton icon="phone" label={`Call ${number}`} url={callUrl(number)} variant={variant} />
);

export function CrisisContacts({ help }) {
  if (!help) {
    return (
      <Card icon="phone-outline" title="Talk to someone now">
        <Text>
          We don’t have a crisis line for your country. If you may be in danger, call your local emergency number or go
          to the nearest hospital.
        </Text>
      </Card>
    );
  }

  const { lines, emergency, emergencyNote = '' } = help;
  return (
    <>
      {lines.map(({ service, call, hours, note, text }) => (
        <Card key={service} icon="phone-outline" title={service}>
          <Inline spread>
            <Text variant="greeting" selectable>
              {call}
            </Text>
            <Text variant="label">{hours}</Text>
          </Inline>
          {note && <Text>{note}</Text>}
          <CallButton number={call} />
          {text && <ContactButton variant="outline" icon="message-text-outline" {...text} />}
        </Card>
      ))}
      <Card icon="ambulance" title="If you are in danger now">
        <Text selectable>{`The emergency number is ${emergency.join(' or ')}. ${emergencyNote}`}</Text>
        <CallButton number={emergency[0]} variant="outline" />
      </Card>
    </>
  );
}
