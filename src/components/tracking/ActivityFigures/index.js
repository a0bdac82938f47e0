import { colors } from '../../../constants/theme.js';
import { useProfile } from '../../../stores/records.js';
import { formatClock, formatDistance, formatKcal, formatRate, rateName } from '../../../utils/format.js';
import { Columns, FigureCard } from '../../index.js';

export function ActivityFigures({ activity }) {
  const profile = useProfile();
  const { type, distanceM, movingSec, avgSpeedMps, kcal } = activity;
  const elapsedSec = activity.elapsedSec ?? (Date.parse(activity.endedAt) - Date.parse(activity.startedAt)) / 1000;
  return (
    <>
      <Columns gap="md">
        <FigureCard icon="map-marker-distance" label="Distance" value={formatDistance(distanceM, profile)} />
        <FigureCard
          icon="timer-outline"
          color={colors.heading}
          label="Moving time"
          value={formatClock(movingSec)}
          caption={`${formatClock(elapsedSec)} elapsed`}
        />
      </Columns>
      <Columns gap="md">
        <FigureCard
          icon="speedometer"
          color={colors.cool}
          label={`Average ${rateName(type)}`}
          value={formatRate(type, avgSpeedMps, profile)}
        />
        <FigureCard
          icon="fire"
          color={colors.warm}
          label="Calories"
          value={formatKcal(kcal)}
          caption={kcal === null && 'No weight was on record'}
        />
      </Columns>
    </>
  );
}
