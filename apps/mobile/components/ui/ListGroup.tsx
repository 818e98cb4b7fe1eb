import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows, with a divider between each pair of direct children. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card flush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
