import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ValueRow } from '@/components/ui/ValueRow';

interface ActionRowProps {
  icon: IconName;
  label: string;
  subtitle?: string;
  /** Why the action is unavailable. It replaces `subtitle`, and the row takes no press. */
  restriction?: string | null;
  danger?: boolean;
  onPress: () => void;
}

export function ActionRow({ restriction, ...rowProps }: ActionRowProps) {
  if (!restriction) return <ValueRow {...rowProps} />;
  return (
    <ListRow
      icon="lock-outline"
      iconTone="muted"
      title={rowProps.label}
      titleTone="muted"
      subtitle={restriction}
    />
  );
}
