import type { Invite } from '@pfa/core/contracts/invites';
import { LIMITS } from '@pfa/core/inputs';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  DetailHeader,
  EmptyView,
  QueryView,
  Row,
  Screen,
  StatusBadge,
} from '../../components/common';
import { APP_NAME } from '../../constants/identity';
import { useInvites } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { createInvite, revokeInvite } from '../../services/invites';
import { shareText } from '../../services/share';
import { dateOf } from '../../utils/dates';
import { notify } from '../../utils/notify';

const STATUS_LOOK = {
  active: { label: 'Ativo', tone: 'positive' },
  used: { label: 'Usado', tone: 'brand' },
  expired: { label: 'Expirado', tone: 'caution' },
  revoked: { label: 'Revogado', tone: 'neutral' },
} as const;

async function shareInvite({ code, expiresAt }: Invite) {
  const message = `Meu convite para o app ${APP_NAME}: ${code}. Vale até ${dateOf(expiresAt)}.`;
  if (await shareText(message)) return;
  await setStringAsync(message);
  notify('Convite copiado. Agora é só colar na conversa.');
}

function InviteCard({ invite, reload }: { invite: Invite; reload: () => Promise<unknown> }) {
  const { id, code, status, createdAt, expiresAt } = invite;
  const copy = useAction(() => setStringAsync(code), 'Código copiado');
  const share = useAction(() => shareInvite(invite));
  const revoke = useAction(() => revokeInvite(id).then(reload), 'Convite revogado');
  const isActive = status === 'active';
  const action = { variant: 'tinted', small: true, style: styles.action } as const;

  return (
    <Card role="group" aria-label={`Convite ${code}`}>
      <Row>
        <Column grow gap="xs">
          <AppText variant="title" color={isActive ? 'text' : 'muted'} selectable style={styles.code}>
            {code}
          </AppText>
          <AppText variant="caption" color="muted">
            {isActive ? `Vale até ${dateOf(expiresAt)}` : `Criado em ${dateOf(createdAt)}`}
          </AppText>
        </Column>
        <StatusBadge {...STATUS_LOOK[status]} />
      </Row>
      {isActive && (
        <Row wrap>
          <Button {...action} label="Copiar" onPress={copy.mutate} />
          <Button {...action} label="Compartilhar" onPress={share.mutate} />
          <Button
            {...action}
            label="Revogar"
            tone="negative"
            busy={revoke.isPending}
            onPress={revoke.mutate}
          />
        </Row>
      )}
    </Card>
  );
}

export function InvitesScreen() {
  const query = useInvites();
  const reload = () => query.refetch();
  const create = useAction(() => createInvite().then(reload));
  const activeCount = query.data?.filter(({ status }) => status === 'active').length;

  return (
    <Screen
      header={<DetailHeader title="Convites" />}
      onRefresh={reload}
      footer={
        <>
          {activeCount !== undefined && (
            <AppText variant="label" color="muted" align="center">
              {activeCount} de {LIMITS.activeInvites} convites ativos
            </AppText>
          )}
          <Button
            label="Gerar convite"
            icon="add"
            busy={create.isPending}
            disabled={activeCount === LIMITS.activeInvites}
            onPress={create.mutate}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(invites) =>
          invites.length === 0 ? (
            <EmptyView
              icon="gift"
              tone="transfer"
              title="Convide alguém"
              text={`Só entra no app quem recebe um convite. Cada código serve para uma pessoa e vale por ${LIMITS.inviteDays} dias.`}
            />
          ) : (
            invites.map((invite) => <InviteCard key={invite.id} invite={invite} reload={reload} />)
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 }, action: { flexGrow: 1 } });
