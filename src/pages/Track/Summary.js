import { useNavigation } from '@react-navigation/native';
import { adviseExercise, isOutOfTime, isTooShort } from '@wendwell/core';
import { WeekCard } from '../../components/exercise/WeekCard/index.js';
import { Banner, Button, Columns, ConfirmButton, Page } from '../../components/index.js';
import { ActivityFigures } from '../../components/tracking/ActivityFigures/index.js';
import { SavedRoute } from '../../components/tracking/SavedRoute/index.js';
import { SplitsCard } from '../../components/tracking/SplitsCard/index.js';
import { ACTIVITIES } from '../../constants/labels.js';
import { useNow } from '../../hooks/useNow.js';
import { useTask } from '../../hooks/useTask.js';
import { useRecorder, useSessionFigures } from '../../stores/recording.js';
import { useHealthRecords } from '../../stores/records.js';
import { formatDayTime } from '../../utils/format.js';
import { StorageNotice } from './StorageNotice.js';

const SHORTEST_DISTANCE = { metric: '50 m', imperial: '55 yards' };

export function Summary({ session }) {
  const navigation = useNavigation();
  const { route, resume, save, discard } = useRecorder();
  const records = useHealthRecords();
  const now = useNow();
  const activity = useSessionFigures(session, now);
  const task = useTask((action) => action());

  const { label, noun, icon } = ACTIVITIES[session.type];
  const tooShort = isTooShort(activity);
  const saveAndShow = () => save().then(() => navigation.navigate('History'));
  const withThisOne = [...records.activities.filter(({ id }) => id !== activity.id), activity];

  const footer = (
    <>
      <Banner tone="error" message={task.error?.message} />
      {!tooShort && <Button icon="check" label="Save" busy={task.busy} onPress={() => task.run(saveAndShow)} />}
      <Columns least={100}>
        {!isOutOfTime(session, now) && !session.isFinal && (
          <Button variant={tooShort ? 'primary' : 'ghost'} label="Resume" onPress={() => task.run(resume)} />
        )}
        {tooShort ? (
          <Button variant="outline" label="Discard" onPress={() => task.run(discard)} />
        ) : (
          <ConfirmButton
            variant="ghost"
            label="Discard"
            question={`Discard this ${noun}?`}
            message="Its route and figures will be lost."
            onConfirm={discard}
          />
        )}
      </Columns>
    </>
  );

  return (
    <Page icon={icon} title={`${label} summary`} subtitle={formatDayTime(session.startedAt)} footer={footer}>
      {tooShort && (
        <Banner
          tone="warning"
          title="Too short to save."
          message={`A session needs at least one minute and ${SHORTEST_DISTANCE[records.profile.units]}.`}
        />
      )}
      {isOutOfTime(session, session.changedAt) && (
        <Banner message="This session stopped by itself at the limit of 6 hours." />
      )}
      <StorageNotice />
      <SavedRoute route={route()} />
      <ActivityFigures activity={activity} />
      {!tooShort && (
        <WeekCard
          advice={adviseExercise({ ...records, activities: withThisOne }, now)}
          caption={`As it stands once this ${noun} is saved.`}
        />
      )}
      <SplitsCard type={session.type} route={route()} />
    </Page>
  );
}
