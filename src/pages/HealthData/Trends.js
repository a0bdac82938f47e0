import { METRIC_MEASURES, unitOf } from '@wendwell/core';
import { useState } from 'react';
import { TrendChart } from '../../components/charts/TrendChart/index.js';
import { Card, Segments } from '../../components/index.js';
import { colors } from '../../constants/theme.js';
import { usePeriod } from '../../hooks/usePeriod.js';
import { useProfile } from '../../stores/records.js';
import { seriesOf } from '../../utils/series.js';

const CHARTS = {
  weightKg: { label: 'Weight', lines: [{ field: 'weightKg', name: 'Weight' }] },
  systolic: {
    label: 'Pressure',
    lines: [
      { field: 'systolic', name: 'Systolic' },
      { field: 'diastolic', name: 'Diastolic', color: colors.heading },
    ],
  },
  bloodSugarMgDl: { label: 'Sugar', lines: [{ field: 'bloodSugarMgDl', name: 'Blood sugar' }] },
};

export function Trends({ metrics }) {
  const profile = useProfile();
  const [chosen, setChart] = useState(null);
  const chart = chosen ?? Object.keys(CHARTS).find((field) => metrics.at(-1)[field] != null) ?? 'weightKg';
  const [entries, period] = usePeriod(
    'metrics',
    metrics.filter((entry) => entry[chart] != null),
  );
  const lines = CHARTS[chart].lines.map((line) => ({ ...line, points: seriesOf(entries, line.field, profile) }));
  return (
    <Card>
      <Segments label="Chart" choices={CHARTS} value={chart} onChange={setChart} />
      <TrendChart lines={lines} unit={unitOf(METRIC_MEASURES[chart], profile).symbol} />
      <Segments {...period} />
    </Card>
  );
}
