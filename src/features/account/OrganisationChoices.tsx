import { useEffect, type ReactElement } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { joinText as text } from '@/i18n/account';
import { roleNames } from '@/i18n/team';
import { Badge, Button, Card, Column, Group, Notice, Row, Text } from '@/ui';
import { useServerCall } from './useServerCall';

/** Someone who waits for an invite is often standing beside the admin who sends it. */
const RECHECK_MS = 5_000;

/** The user's invites and organisations, kept fresh while they are on screen. */
export function OrganisationChoices(): ReactElement | null {
  const { state, manager } = useAccount();
  const call = useServerCall();
  useEffect(() => {
    void manager.refresh();
    const timer = setInterval(manager.refresh, RECHECK_MS);
    return () => clearInterval(timer);
  }, [manager]);
  if (!('account' in state)) return null;
  const { invites, memberships, orgId } = state.account;
  const offers = [
    ...state.lost.map((seat) => ({
      ...seat,
      message: text.lost,
      label: text.bringBack,
      take: () => manager.createOrganisation({ lostId: seat.orgId, name: seat.orgName }),
    })),
    ...invites.map((seat) => ({
      ...seat,
      message: text.invitedAs[seat.role],
      label: text.accept,
      take: () => manager.acceptInvite(seat.id),
    })),
  ];

  return (
    <>
      {call.error && <Notice tone="red" message={call.error} />}
      {offers.map(({ id, orgName, message, label, take }) => (
        <Card key={id}>
          <Column gap="xs">
            <Text variant="heading">{orgName}</Text>
            <Text color="quiet">{message}</Text>
          </Column>
          <Button
            label={label}
            accessibilityLabel={`${label}, ${orgName}`}
            disabled={call.busy}
            onPress={() => call.send(take)}
          />
        </Card>
      ))}
      {memberships.length > 0 && (
        <Group title={text.yours}>
          {memberships.map((seat) => (
            <Row
              key={seat.id}
              icon="domain"
              title={seat.orgName}
              meta={roleNames[seat.role]}
              trailing={seat.orgId === orgId && <Badge label={text.current} tone="accent" />}
              onPress={
                seat.orgId === orgId
                  ? undefined
                  : () => call.send(() => manager.chooseOrganisation(seat.orgId))
              }
            />
          ))}
        </Group>
      )}
    </>
  );
}
