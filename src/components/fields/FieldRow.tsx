import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '../Layout';

const MIN_FIELD_WIDTH = 150;

/** Fields side by side. They stack when a small phone or large text leaves no room. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
