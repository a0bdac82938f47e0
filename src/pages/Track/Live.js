import { adviseExercise } from '@wendwell/core';
import { Banner, Button, Columns, Page } from '../../components/index.js';
import { RouteMap } from '../../components/tracking/RouteMap/index.js';
import { ACTIVITIES } from '../../constants/labels.js';
import { useNow } from '../../hooks/useNow.js';
import { useTask } from '../../hooks/useTask.js';
import { useRecorder, useRecording } from '../../stores/recording.js';
import { useRule } from '../../stores/records.js';
import { formatDayTime } from '../../utils/format.js';
import { LiveFigures } from './LiveFigures.js';
import { LiveStatus } from './LiveStatus.js';
import { LocationNotice } from './LocationNotice.js';
import { SafeZoneCard } from './SafeZoneCard.js';
import { StorageNotice } from './StorageNotice.js';

export function Live({ session }) {
  const { pause, resume, stop } = useRecorder();
  const outline = useRecording((state) => state.outline);
  const advice = useRule(adviseExercise);
  // Timers sleep while the screen is locked, so a fix can be ahead of the last tick.
  const now = Math.max(
    useNow(1000),
    useRecording((state) => state.changedAt),
  );
  const control = useTask((action) => action());
  const { label, noun, icon } = ACTIVITIES[session.type];

  const footer = (
    <>
      <Banner tone="error" message={control.error?.message} />
      <Columns least={100}>
        {session.status === 'paused' ? (
          <Button icon="play" label="Resume" onPress={() => control.run(resume)} />
        ) : (
          <Button icon="pause" label="Pause" onPress={() => control.run(pause)} />
        )}
        <Button variant="danger" icon="stop" label="Stop" onPress={() => control.run(stop)} />
      </Columns>
    </>
  );

  return (
    <Page icon={icon} title={label} subtitle={`Started ${formatDayTime(session.startedAt)}`} footer={footer}>
      {session.wasCutOff && (
        <Banner
          tone="success"
          icon="backup-restore"
          title={`Your ${noun} is back`}
          message="Wendwell closed while it was recording. Resume to carry on, or Stop to save it."
        />
      )}
      <StorageNotice />
      <LocationNotice />
      <LiveStatus session={session} now={now} />
      <RouteMap outline={outline} live />
      <LiveFigures session={session} now={now} />
      <SafeZoneCard type={session.type} advice={advice} />
    </Page>
  );
}
