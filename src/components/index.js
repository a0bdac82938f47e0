export { Badge, Dot } from './common/Badge/index.js';
export { Banner } from './common/Banner/index.js';
export { Bullets } from './common/Bullets/index.js';
export { Button } from './common/Button/index.js';
export { Card } from './common/Card/index.js';
export { ConfirmButton } from './common/ConfirmButton/index.js';
export { Dialog } from './common/Dialog/index.js';
export { EmptyState } from './common/EmptyState/index.js';
export { FigureCard } from './common/FigureCard/index.js';
export { Icon, IconTile } from './common/Icon/index.js';
export { IconButton } from './common/IconButton/index.js';
export { LoadState } from './common/LoadState/index.js';
export { Row } from './common/Row/index.js';
export { Segments } from './common/Segments/index.js';
export { Text } from './common/Text/index.js';
export { TopicCards } from './common/TopicCards/index.js';
export { Well } from './common/Well/index.js';

export { Bar } from './charts/Bar/index.js';

export { ChoiceField } from './form/ChoiceField/index.js';
export { DateField } from './form/DateField/index.js';
export { DayField } from './form/DayField/index.js';
export { FormPage } from './form/FormPage/index.js';
export { LeaveGuard } from './form/LeaveGuard/index.js';
export { MeasureField } from './form/MeasureField/index.js';
export { OptionList } from './form/OptionList/index.js';
export { TextField } from './form/TextField/index.js';

export { Columns, Divided, Inline, Stack } from './layout/Flow/index.js';
export { Page } from './layout/Page/index.js';
