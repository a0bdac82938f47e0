import { Bullets } from '../Bullets/index.js';
import { Card } from '../Card/index.js';

/** A card of bullet points for each `{ title, icon, points }`. */
export const TopicCards = ({ topics }) =>
  topics.map(({ title, icon, points }) => (
    <Card key={title} icon={icon} title={title}>
      <Bullets items={points} />
    </Card>
  ));
