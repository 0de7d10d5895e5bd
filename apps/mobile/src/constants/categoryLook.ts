import type { CategoryId } from '@pfa/core/categories';
import type { IconName } from '../components/common';
import type { Tone } from './theme';

export const CATEGORY_LOOK: Record<CategoryId, { icon: IconName; tone: Tone }> = {
  alimentacao: { icon: 'cart', tone: 'positive' },
  restaurantes: { icon: 'restaurant', tone: 'caution' },
  transporte: { icon: 'car', tone: 'brand' },
  moradia: { icon: 'home', tone: 'info' },
  saude: { icon: 'medkit', tone: 'negative' },
  lazer: { icon: 'ticket', tone: 'transfer' },
  compras: { icon: 'bag-handle', tone: 'caution' },
  assinaturas: { icon: 'repeat', tone: 'info' },
  salario: { icon: 'cash', tone: 'positive' },
  transferencias: { icon: 'swap-horizontal', tone: 'transfer' },
  outros: { icon: 'ellipsis-horizontal', tone: 'neutral' },
};
