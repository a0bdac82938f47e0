import { Image } from 'react-native';
import emblem from '../../../../assets/emblem.png';
import { Page, Text } from '../../index.js';
import { styles } from './styles.js';

/** The centred column of the pages before sign-in. */
export const GuestPage = ({ title, lead, emblemSize = 150, children }) => (
  <Page contentStyle={styles.column}>
    <Image source={emblem} aria-hidden style={[styles.emblem, { width: emblemSize, height: emblemSize }]} />
    <Text variant="display" role="heading" centred>
      {title}
    </Text>
    {lead && <Text centred>{lead}</Text>}
    {children}
  </Page>
);
