import { useMemo, useState, type ReactElement } from 'react';
import { sessionFilters, sessionSections, type SessionFilter } from '@/core/lending/overview';
import type { BorrowSession } from '@/core/records/registry';
import { useScrollToTop } from '@/features/items/useScrollToTop';
import { formatCount } from '@/i18n/common';
import { joinParts, outText, statusNames } from '@/i18n/lending';
import { Chip, Chips, List, SectionHeading } from '@/ui';
import { AttentionNotice } from '../attention/AttentionNotice';
import { NoMatch, type ListingProps } from './listing';
import { SessionRow } from './SessionRow';

type Line = BorrowSession | { type: 'heading'; id: string; title: string };

export function SessionList({ db, now, query, onClearQuery }: ListingProps): ReactElement {
  const [filter, setFilter] = useState<SessionFilter>('all');
  const list = useScrollToTop<Line>(query);
  const lines = useMemo(
    () =>
      sessionSections(db, { text: query, filter, now }).flatMap(({ status, sessions }): Line[] => {
        const title = joinParts(statusNames[status], formatCount(sessions.length));
        return [{ type: 'heading', id: status, title }, ...sessions];
      }),
    [db, query, filter, now],
  );

  function showAll(): void {
    setFilter('all');
    onClearQuery();
  }

  return (
    <List
      ref={list}
      data={lines}
      keyOf={({ id }) => id}
      getItemType={({ type }) => type}
      renderRow={(line) =>
        line.type === 'heading' ? (
          <SectionHeading title={line.title} />
        ) : (
          <SessionRow db={db} session={line} now={now} />
        )
      }
      header={
        <>
          <AttentionNotice db={db} />
          <Chips scroll>
            {sessionFilters.map((each) => (
              <Chip
                key={each}
                role="radio"
                label={outText.filters[each]}
                selected={each === filter}
                onPress={() => setFilter(each)}
              />
            ))}
          </Chips>
        </>
      }
      empty={<NoMatch onShowAll={showAll} />}
    />
  );
}
