import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { formatDayAndTime, toLocalTime } from '@/lib/dates';
import type { WriteFormat } from '@/lib/sync/resources/resource';
import { getResource, getWriteKind } from '@/lib/sync/pendingWrite';
import type { TrackedWrite } from '@/lib/sync/projection/trackWrites';
import { SyncTag } from './SyncTag';

interface WriteRowProps {
  write: TrackedWrite;
  format: WriteFormat;
}

export function WriteRow({ write, format }: WriteRowProps) {
  const resource = getResource(write);
  const { subject, amount } = resource.describeWrite(write, format);
  return (
    <ListRow
      icon={resource.icon}
      title={subject}
      tag={<SyncTag state={write.state} />}
      subtitle={`${getWriteKind(write).label} · ${formatDayAndTime(toLocalTime(write.createdAt))}`}
      trailing={amount && <RowAmount value={amount} />}
    />
  );
}
