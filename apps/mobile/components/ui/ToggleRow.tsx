import { CheckableRow, type CheckableRowProps } from './CheckableRow';
import { ToggleIndicator } from './ToggleIndicator';

export function ToggleRow(props: Omit<CheckableRowProps, 'role' | 'trailing'>) {
  return (
    <CheckableRow {...props} role="switch" trailing={<ToggleIndicator value={props.value} />} />
  );
}
