import { Column, Row } from './Layout';
import { ListIcon } from './ListSection';
import { RowText } from './RowText';

/** Explains a feature in rows that cannot be pressed. `facts` is `[{icon, tint, title, subtitle}]`. */
export function FactList({ facts }) {
  return (
    <Column gap={14}>
      {facts.map(({ icon, tint, title, subtitle }) => (
        <Row key={title} align="flex-start">
          <ListIcon name={icon} background={tint} />
          <RowText title={title} subtitle={subtitle} />
        </Row>
      ))}
    </Column>
  );
}
