import { useEffect, useState } from 'react';
import { describeNotice } from '../../../entities/notice';
import { send } from '../../../shared/api/client';
import { paths } from '../../../shared/api/paths';
import { useFormat } from '../../../shared/i18n';
import { goWhenReady } from '../../../shared/session/destination';
import { Blank, CardSlice, Chip, Line, List } from '../../../shared/ui';

export function Inbox({ query, buildings }) {
  const f = useFormat();
  const { items, unread, cursor } = query.data;
  const { refetch } = query;
  // Opening the list reads it, and what was new stays marked until the reader leaves.
  const [seen] = useState(items.find(({ read }) => read)?.seq ?? 0);
  useEffect(() => {
    if (unread > 0)
      send('post', paths.markRead, { through: cursor }).then(
        () => refetch(),
        () => {},
      );
  }, [unread, cursor, refetch]);

  function line(item, place) {
    const { icon, tone, title, body, destination } = describeNotice(f, item, buildings);
    return (
      <CardSlice {...place}>
        <Line
          sentence
          icon={icon}
          tone={tone}
          title={body}
          caption={f.facts(f.text(title), f.moment(item.createdAt))}
          below={item.seq > seen && <Chip tone="blue" title={f.t('notices.new')} />}
          onPress={() => goWhenReady(destination)}
        />
      </CardSlice>
    );
  }
  const known = items.filter(({ buildingId }) => buildings.some(({ id }) => id === buildingId));
  return (
    <List
      items={known}
      pages={query}
      renderItem={line}
      empty={
        <Blank icon="bell-outline" title={f.t('notices.none')} message={f.t('notices.noneHint')} />
      }
    />
  );
}
