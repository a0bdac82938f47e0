import { macroPercents } from '@wendwell/core';
import { Banner, Card, Divided, Dot, Inline, Text } from '../../components/index.js';
import { MACROS } from '../../constants/labels.js';
import { colors } from '../../constants/theme.js';
import { MACRO_LIMITS } from '../../content/nutrition.js';
import { Donut } from './Donut.js';

const COLORS = { proteinG: colors.control, fatG: colors.warmDecor, carbsG: colors.coolDecor };

export function MacroCard({ plan }) {
  const percents = macroPercents(plan.macros);
  return (
    <Card icon="chart-donut" title="Macronutrients" titleColor={colors.heading}>
      <Donut slices={Object.keys(MACROS).map((macro) => ({ color: COLORS[macro], share: percents[macro] / 100 }))}>
        <Text variant="value" maxFontSizeMultiplier={1.4}>
          {plan.goalKcal}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          kcal
        </Text>
      </Donut>
      <Divided>
        {Object.entries(MACROS).map(([macro, name]) => (
          <Inline key={macro} spread>
            <Inline>
              <Dot color={COLORS[macro]} size={12} />
              <Text>{name}</Text>
            </Inline>
            <Text variant="strong" color={colors.figure}>{`${plan.macros[macro]} g · ${percents[macro]}%`}</Text>
          </Inline>
        ))}
      </Divided>
      {plan.limits.map((limit) => (
        <Banner key={limit} message={MACRO_LIMITS[limit]} />
      ))}
    </Card>
  );
}
