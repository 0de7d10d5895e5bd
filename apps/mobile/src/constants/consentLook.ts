import type { ConsentScope, ConsentStatus } from '@pfa/core/contracts/consents';
import type { IconName } from '../components/common';
import type { Tone } from './theme';

export const SCOPE_LOOK: Record<ConsentScope, { label: string; shares: string; icon: IconName }> = {
  accounts: { label: 'Contas', shares: 'Saldo da conta corrente e da poupança', icon: 'wallet' },
  cards: { label: 'Cartões', shares: 'Limite, faturas e vencimentos', icon: 'card' },
  transactions: { label: 'Transações', shares: 'Extratos e compras dos últimos 12 meses', icon: 'receipt' },
};

export const CONSENT_STATUS_LOOK: Record<ConsentStatus, { label: string; tone: Tone }> = {
  active: { label: 'Ativo', tone: 'positive' },
  pending: { label: 'Pendente', tone: 'brand' },
  expired: { label: 'Expirado', tone: 'caution' },
  failed: { label: 'Falhou', tone: 'negative' },
  revoked: { label: 'Revogado', tone: 'neutral' },
};
